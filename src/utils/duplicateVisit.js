import {isPee, isPoop} from './entries';
import {MINUTE_MS} from './time';

const DUPLICATE_WINDOW_MS = 10 * MINUTE_MS;

// "Both" repeats a pee as well as a poop.
const isSameKind = (first, second) =>
  first.kind === second.kind ||
  (isPee(first) && isPee(second)) ||
  (isPoop(first) && isPoop(second));

/** Another member's entry among one cat's `entries` that may be the same find. */
export const findDuplicateVisit = (visit, entries) =>
  entries.findLast(
    entry =>
      entry.authorId !== null &&
      entry.authorId !== visit.authorId &&
      isSameKind(entry, visit) &&
      Math.abs(entry.at - visit.at) <= DUPLICATE_WINDOW_MS,
  ) ?? null;
