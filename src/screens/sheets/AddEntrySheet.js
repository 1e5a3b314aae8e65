import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/common/AppText';
import {Sheet} from '../../components/common/Sheet';
import {EntrySheetHeader} from '../../components/entries/EntrySheetHeader';
import {LogButtons} from '../../components/entries/LogButtons';
import {useServices} from '../../contexts/ServicesContext';
import {useLogVisit} from '../../hooks/useLogVisit';
import {useMountTime} from '../../hooks/useMountTime';
import {useTimeInput} from '../../hooks/useTimeInput';
import {selectCat} from '../../store/cats/catsSlice';
import {getEntryDay, getNoonTime} from '../../utils/time';

/** Logs for `catId` on epoch `day`: now if that is today, otherwise at noon. */
export const AddEntrySheet = ({route, navigation}) => {
  const {catId, day} = route.params;
  const {t} = useTranslation();
  const {clock} = useServices();
  const cat = useSelector(state => selectCat(state, catId));
  const mountTime = useMountTime();
  const [time, setTime] = useState(() =>
    day >= getEntryDay(mountTime)
      ? mountTime
      : getNoonTime(day, clock.getUtcOffsetMinutes),
  );
  const timeInput = useTimeInput(time, setTime);
  const logVisit = useLogVisit(navigation.replace);

  return (
    <Sheet>
      <EntrySheetHeader timeInput={timeInput}>
        <AppText role="heading" variant="heading">
          {t('entry.addFor', {name: cat.name})}
        </AppText>
      </EntrySheetHeader>
      {!timeInput.errorMessage && (
        <LogButtons
          onLogVisit={kind => logVisit(kind, {catId, ...time})}
          onLogWeight={() => navigation.replace('WeightSheet', {catId, time})}
        />
      )}
    </Sheet>
  );
};
