import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {
  selectCalendarPage,
  selectWeightTrend,
} from '../../store/calendar/calendarSelectors';
import {HeatmapCard} from './HeatmapCard';
import {PeeChartCard} from './PeeChartCard';
import {WeightTrendCard} from './WeightTrendCard';

/** The heatmap and the two charts that follow its page. */
export const CatCalendar = ({catId}) => {
  const navigation = useNavigation();
  const [pageIndex, setPageIndex] = useState(0);
  const page = useSelector(state =>
    selectCalendarPage(state, catId, pageIndex),
  );
  const trend = useSelector(state =>
    selectWeightTrend(state, catId, pageIndex),
  );
  return (
    <>
      <HeatmapCard
        page={page}
        pageIndex={pageIndex}
        onChangePage={setPageIndex}
        onOpenDay={day => navigation.navigate('DayDetail', {catId, day})}
      />
      {page.days && (
        <>
          <PeeChartCard days={page.days} />
          <WeightTrendCard trend={trend} lastDay={page.lastDay} />
        </>
      )}
    </>
  );
};
