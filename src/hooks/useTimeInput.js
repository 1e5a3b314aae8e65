import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../contexts/ServicesContext';
import {isInFuture} from '../utils/entries';
import {resolvePickedTime} from '../utils/time';

/**
 * Edits `time`, an `{at, utcOffsetMinutes}`. A time in the future stays on
 * screen with an error, and never reaches `onChange`.
 */
export const useTimeInput = (time, onChange) => {
  const {t} = useTranslation();
  const {clock} = useServices();
  const [refusedTime, setRefusedTime] = useState(null);
  const shownTime = refusedTime ?? time;

  const pickTime = pickedAt => {
    const pickedTime = resolvePickedTime(
      pickedAt,
      shownTime,
      clock.getUtcOffsetMinutes,
    );
    if (isInFuture(pickedTime.at, clock.getNow())) {
      setRefusedTime(pickedTime);
    } else {
      setRefusedTime(null);
      onChange(pickedTime);
    }
  };

  return {
    shownTime,
    pickTime,
    errorMessage: refusedTime && t('entry.futureTime'),
  };
};
