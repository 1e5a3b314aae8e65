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
  const [invalidTime, setInvalidTime] = useState(null);
  const displayedTime = invalidTime ?? time;

  const pickTime = pickedAt => {
    const pickedTime = resolvePickedTime(
      pickedAt,
      displayedTime,
      clock.getUtcOffsetMinutes,
    );
    if (isInFuture(pickedTime.at, clock.getNow())) {
      setInvalidTime(pickedTime);
    } else {
      setInvalidTime(null);
      onChange(pickedTime);
    }
  };

  return {
    displayedTime,
    pickTime,
    errorMessage: invalidTime && t('entry.futureTime'),
  };
};
