import {t} from '../../languages/i18n';
import {isWeight} from '../entries';
import {getKindLabel} from '../entryLabels';
import {SYMPTOM_PREDICATES} from '../symptoms';
import {getEntryDay} from '../time';

const hasSymptom = entry =>
  Object.values(SYMPTOM_PREDICATES).some(predicate => predicate(entry));

/** The cells of one row of the entry table. An empty cell is null or absent. */
export const describeEntry = (entry, formatter) => {
  const date = formatter.formatDayWithYear(getEntryDay(entry));
  const time = formatter.formatTime(entry);
  const kind = getKindLabel(entry);
  if (isWeight(entry)) {
    return {date, time, kind: `${kind} ${formatter.formatWeight(entry.grams)}`};
  }
  const {volume, color, conditions, note} = entry;
  return {
    date,
    time,
    kind,
    volume: volume && t(`entry.volumes.${volume}`),
    color: color && t(`entry.colors.${color}`),
    conditions: conditions
      .map(condition => t(`entry.conditions.${condition}`))
      .join(', '),
    note,
    isHighlighted: hasSymptom(entry),
  };
};
