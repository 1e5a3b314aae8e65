import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {RECENT_DAYS} from '../../utils/calendar/history';
import {Banner} from '../common/Banner';

/**
 * States when `symptom` started and how often it was logged since. Unless
 * `isComplete`, `summary` lacks entries and its first date is no certain onset.
 */
export const SymptomSummary = ({symptom, summary, isComplete}) => {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const {latestEpisode, earlier, recentCount} = summary;

  const describeOccurrences = ({count, firstDay, lastDay}) =>
    t(
      count > 1 && firstDay === lastDay
        ? 'history.sameDayOccurrences'
        : 'history.occurrences',
      {count, firstDate: formatDay(firstDay), lastDate: formatDay(lastDay)},
    );
  const sentences = [
    t('history.latestEpisode', {
      occurrences: describeOccurrences(latestEpisode),
    }),
    recentCount !== latestEpisode.count &&
      t('history.recent', {count: recentCount, dayCount: RECENT_DAYS}),
    earlier &&
      t('history.earlier', {occurrences: describeOccurrences(earlier)}),
  ];
  const onsetKey = earlier ? 'recurring' : 'first';

  return (
    <Banner
      icon={CalendarClock}
      title={t(`history.onset.${isComplete ? onsetKey : 'uncertain'}`, {
        symptom: t(`symptoms.${symptom}`),
        date: formatDay(latestEpisode.firstDay),
      })}
      message={sentences.filter(Boolean).join('\n')}
    />
  );
};
