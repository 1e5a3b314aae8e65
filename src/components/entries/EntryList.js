import {ListCard} from '../common/Card';
import {EntryRow} from './EntryRow';

/** A card of one day's `entries`, given in time order and shown newest first. */
export const EntryList = ({entries}) => (
  <ListCard>
    {[...entries].reverse().map(entry => (
      <EntryRow key={entry.id} entry={entry} />
    ))}
  </ListCard>
);
