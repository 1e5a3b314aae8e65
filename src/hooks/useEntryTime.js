import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useServices} from '../contexts/ServicesContext';
import {selectUtcOffsetMinutes} from '../store/runtime/runtimeSlice';
import {formatUtcOffset} from '../utils/time';
import {useFormatter} from './useFormatter';

/** The clock time of `entry`, with its offset if it was logged in another zone. */
export const useEntryTime = entry => {
  const {t} = useTranslation();
  const {clock} = useServices();
  const time = useFormatter().formatTime(entry);
  const currentOffset = useSelector(selectUtcOffsetMinutes);
  const isFromThisZone =
    entry.utcOffsetMinutes === currentOffset ||
    entry.utcOffsetMinutes === clock.getUtcOffsetMinutes(entry.at);
  if (isFromThisZone) {
    return time;
  }
  const offset = formatUtcOffset(entry.utcOffsetMinutes);
  return t('entry.zonedTime', {time, offset});
};
