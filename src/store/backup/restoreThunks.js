import {MAX_BACKUP_BYTES} from '../../utils/backup/backupFormat';
import {groupBy} from '../../utils/groupBy';
import {parseBackup} from '../../utils/backup/parseBackup';
import {isNewer} from '../../utils/merge';
import {getPartitionKey} from '../../utils/partitions';
import {processInBatches} from '../../utils/processInBatches';
import {catsChanged, selectCatsById} from '../cats/catsSlice';
import {mergeEntries} from '../entries/mergeEntries';
import {importFinished, importStarted} from '../runtime/runtimeSlice';
import {readClock} from '../runtime/runtimeThunks';
import {loadHistory} from '../storage/loadThunks';
import {flushWrites} from '../storage/writeThunks';

const MIN_PARTITIONS_PER_BATCH = 12;
// Listeners and screens may reread the whole history after each batch, so only
// a bounded count keeps the total linear.
const MAX_BATCH_COUNT = 50;

/** Resolves to the parsed backup, or to null if the picker is cancelled. */
export const pickBackup =
  onProgress =>
  async (dispatch, getState, {documentPicker, fileSystem}) => {
    const file = await documentPicker.pickFile({maxBytes: MAX_BACKUP_BYTES});
    if (file === null) {
      return null;
    }
    return parseBackup(await fileSystem.readTextFile(file.path), onProgress);
  };

const mergeCats = backupCats => (dispatch, getState) => {
  const catsById = selectCatsById(getState());
  const cats = backupCats
    .filter(cat => isNewer(cat, catsById[cat.id]))
    .map(cat => ({...cat, householdId: catsById[cat.id]?.householdId ?? null}));
  if (cats.length > 0) {
    dispatch(catsChanged({cats, source: 'restore'}));
  }
};

// Merging whole partitions rebuilds and writes each one once, whatever the
// file's order. The newest go first, since timers and notifications read them.
const listPartitions = ({visits, weights}) =>
  [...groupBy(visits.concat(weights), getPartitionKey).values()].sort(
    ([first], [second]) => second.at - first.at,
  );

/** Merges a parsed `backup`, and resolves to whether the result is on disk. */
export const restoreBackup = (backup, onProgress) => async dispatch => {
  await dispatch(loadHistory());
  const partitions = listPartitions(backup);
  const batchSize = Math.max(
    MIN_PARTITIONS_PER_BATCH,
    Math.ceil(partitions.length / MAX_BATCH_COUNT),
  );

  dispatch(readClock());
  dispatch(importStarted());
  try {
    dispatch(mergeCats(backup.cats));
    await processInBatches(partitions, {batchSize, onProgress}, batch =>
      dispatch(mergeEntries(batch.flat(), 'restore')),
    );
  } finally {
    dispatch(importFinished());
  }
  return dispatch(flushWrites());
};
