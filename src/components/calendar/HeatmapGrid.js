import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectRegion, selectToday} from '../../store/runtime/runtimeSlice';
import {theme} from '../../styles/theme';
import {
  listWeekdays,
  splitIntoWeeks,
  WEEK_DAYS,
} from '../../utils/calendar/weeks';
import {AppText} from '../common/AppText';
import {DayCell} from './DayCell';

export const MIN_GRID_WIDTH = WEEK_DAYS * theme.minTouchSize;

export const HeatmapGrid = ({days, onOpenDay}) => {
  const {t} = useTranslation();
  const {firstWeekday} = useSelector(selectRegion);
  const today = useSelector(selectToday);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {listWeekdays(firstWeekday).map(weekday => (
          <AppText key={weekday} variant="caption" style={styles.weekday}>
            {t(`calendar.weekdayInitials.${weekday}`)}
          </AppText>
        ))}
      </View>
      {splitIntoWeeks(days, firstWeekday).map((week, rowIndex) => (
        <View key={rowIndex} style={styles.week}>
          {week.map((heatmapDay, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {heatmapDay && (
                <DayCell
                  heatmapDay={heatmapDay}
                  today={today}
                  onPress={() => onOpenDay(heatmapDay.day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {alignSelf: 'center', width: '100%', minWidth: MIN_GRID_WIDTH},
  week: {flexDirection: 'row'},
  weekday: {flex: 1, marginBottom: 2, textAlign: 'center'},
  column: {flex: 1},
});
