import moment from 'moment';
import {MAX_BACKUP_BYTES} from '../../utils/backup/backupFormat';
import {createCsvFormatter} from '../../utils/backup/createCsvFormatter';
import {serializeBackup} from '../../utils/backup/serializeBackup';
import {processInBatches} from '../../utils/processInBatches';
import {DAY_MS} from '../../utils/time';
import {selectCatsById} from '../cats/catsSlice';
import {
  selectFormatter,
  selectRegion,
  selectToday,
} from '../runtime/runtimeSlice';
import {readClock} from '../runtime/runtimeThunks';
import {backupSaved} from '../settings/settingsSlice';
import {loadHistory} from '../storage/loadThunks';
import {
  selectAllRecords,
  selectUnreadableMonths,
  selectVisibleEntries,
  selectVisibleUnreadableMonths,
} from './exportSelectors';

const CSV_BATCH_SIZE = 1000;

const selectIsoDate = state =>
  moment.utc(selectToday(state) * DAY_MS).format('YYYY-MM-DD');

/** Resolves to `{path, savedAt, unreadableMonths, skippedCount, byteCount}`. */
export const writeBackupFile =
  onProgress =>
  async (dispatch, getState, {fileSystem}) => {
    await dispatch(loadHistory());
    const {now: savedAt, utcOffsetMinutes} = dispatch(readClock());
    const state = getState();
    const fileName = `pawtally-backup-${selectIsoDate(state)}.json`;
    const path = await fileSystem.writeExportFile(fileName, '', 'utf8');
    const counts = await serializeBackup(
      {savedAt, utcOffsetMinutes, ...selectAllRecords(state)},
      {appendText: text => fileSystem.appendExportFile(path, text), onProgress},
    );
    const unreadableMonths = selectUnreadableMonths(state);
    return {path, savedAt, unreadableMonths, ...counts};
  };

/** Resolves to whether `file` now counts as the last backup. */
export const shareBackupFile =
  ({path, savedAt, byteCount}) =>
  async (dispatch, getState, {shareSheet}) => {
    const {isShared} = await shareSheet.shareFile({
      path,
      mimeType: 'application/json',
    });
    const isBackedUp = isShared && byteCount <= MAX_BACKUP_BYTES;
    if (isBackedUp) {
      dispatch(backupSaved(savedAt));
    }
    return isBackedUp;
  };

/** Resolves to `{path, unreadableMonths}`. */
export const writeCsvFile =
  onProgress =>
  async (dispatch, getState, {fileSystem}) => {
    await dispatch(loadHistory());
    dispatch(readClock());
    const state = getState();
    const {header, formatEntries} = createCsvFormatter({
      catsById: selectCatsById(state),
      region: selectRegion(state),
      formatter: selectFormatter(state),
    });
    const fileName = `pawtally-entries-${selectIsoDate(state)}.csv`;
    const path = await fileSystem.writeExportFile(fileName, header, 'utf8');
    await processInBatches(
      selectVisibleEntries(state),
      {batchSize: CSV_BATCH_SIZE, onProgress},
      entries => fileSystem.appendExportFile(path, formatEntries(entries)),
    );
    return {path, unreadableMonths: selectVisibleUnreadableMonths(state)};
  };

export const shareCsvFile =
  ({path}) =>
  (dispatch, getState, {shareSheet}) =>
    shareSheet.shareFile({path, mimeType: 'text/csv'});
