import {buildChangedPartitions} from '../../utils/partitions';
import {selectPartition} from './entrySelectors';

/**
 * Puts into the entry index each of `entries` for which
 * `shouldReplace(entry, current)` holds. Returns those `changes` and the
 * resulting `partitions`, which the caller must dispatch at once.
 */
export const indexEntries =
  (entries, shouldReplace) =>
  (dispatch, getState, {entryIndex}) => {
    const changesById = new Map();
    for (const entry of entries) {
      const current = entryIndex.get(entry.id);
      if (shouldReplace(entry, current)) {
        const {previous} = changesById.get(entry.id) ?? {previous: current};
        changesById.set(entry.id, {previous, entry});
        entryIndex.set(entry.id, entry);
      }
    }
    const changes = [...changesById.values()];
    const partitions = buildChangedPartitions(changes, partitionKey =>
      selectPartition(getState(), partitionKey),
    );
    return {changes, partitions};
  };
