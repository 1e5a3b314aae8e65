import {writeBackupFile} from '../../../src/store/backup/exportThunks';
import {
  pickBackup,
  restoreBackup,
} from '../../../src/store/backup/restoreThunks';

export const ignoreProgress = () => {};

export const writeBackupText = async phone => {
  const {path} = await phone.dispatch(writeBackupFile(ignoreProgress));
  return phone.services.fileSystem.readTextFile(path);
};

/** Picks and restores a file with `text`, and resolves to whether it is saved. */
export const restoreText = async (phone, text) => {
  phone.services.documentPicker.setFile(text);
  const backup = await phone.dispatch(pickBackup(ignoreProgress));
  return phone.dispatch(restoreBackup(backup, ignoreProgress));
};

export const restoreRecords = (phone, lists, onProgress = ignoreProgress) =>
  phone.dispatch(
    restoreBackup({cats: [], visits: [], weights: [], ...lists}, onProgress),
  );
