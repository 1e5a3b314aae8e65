import {hasCondition, isAttempt, isVisit} from './entries';
import {getEntryDay} from './time';

const matchCondition = condition => entry =>
  isVisit(entry) && hasCondition(entry, condition);

const matchColor = color => entry => entry.color === color;

/** By name, each symptom and unusual color, as a test of any entry. */
export const SYMPTOM_PREDICATES = {
  blood: matchCondition('blood'),
  attempt: isAttempt,
  vomit: matchCondition('vomit'),
  diarrhea: matchCondition('diarrhea'),
  constipation: matchCondition('constipation'),
  red: matchColor('red'),
  black: matchColor('black'),
  dark: matchColor('dark'),
};

/** The count, first date and last date of one or more `entries`. */
export const summarizeOccurrences = entries => {
  // After travel, the earliest entry need not have the earliest date.
  const days = entries.map(getEntryDay);
  return {
    count: entries.length,
    firstDay: days.reduce((earliest, day) => Math.min(earliest, day)),
    lastDay: days.reduce((latest, day) => Math.max(latest, day)),
  };
};
