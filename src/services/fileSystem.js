import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {convertPathToUri, convertUriToPath} from './fileUri';
import {readTextFile} from './readTextFile';

const PHOTO_DIRECTORY = `${fs.DocumentDirectoryPath}/photos`;
// Android's share sheet can read only from the cache directory.
const EXPORT_DIRECTORY = `${fs.CachesDirectoryPath}/exports`;
const IMPORT_PATH = `${fs.CachesDirectoryPath}/import`;

// Stored paths are relative, because an iOS update can move the app container.
const resolveLocalPath = localPath =>
  `${fs.DocumentDirectoryPath}/${localPath}`;

const deleteIfExists = async path => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

const moveFile = async (sourceUri, path) => {
  // On iOS, a move onto an existing file rejects.
  await deleteIfExists(path);
  await fs.moveFile(convertUriToPath(sourceUri), path);
};

const storePhoto = async (photoId, writeToPath) => {
  const localPath = `photos/${photoId}.jpg`;
  await fs.mkdir(PHOTO_DIRECTORY);
  await writeToPath(resolveLocalPath(localPath));
  return localPath;
};

/** Deletes a picker's copy of a file, and never a file outside the app's own. */
export const deleteTemporaryCopy = async uri => {
  const path = convertUriToPath(uri);
  // iOS writes the same directory with and without this prefix.
  if (path.includes(fs.TemporaryDirectoryPath.replace(/^\/private/, ''))) {
    await deleteIfExists(path);
  }
};

/** Moves a picked file's copy to where `deleteAllFiles` finds it. */
export const storeImportFile = async uri => {
  await moveFile(uri, IMPORT_PATH);
  const {size} = await fs.stat(IMPORT_PATH);
  return {path: IMPORT_PATH, size};
};

export const createFileSystem = () => ({
  savePhoto: (photoId, uri) => storePhoto(photoId, path => moveFile(uri, path)),
  writePhoto: (photoId, base64) =>
    storePhoto(photoId, path => fs.writeFile(path, base64, 'base64')),
  getPhotoUri: localPath => convertPathToUri(resolveLocalPath(localPath)),
  deletePhoto: localPath => deleteIfExists(resolveLocalPath(localPath)),
  deleteAllFiles: async () => {
    await Promise.all(
      [PHOTO_DIRECTORY, EXPORT_DIRECTORY, IMPORT_PATH].map(deleteIfExists),
    );
  },
  writeExportFile: async (fileName, content, encoding) => {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await fs.mkdir(EXPORT_DIRECTORY);
    await fs.writeFile(path, content, encoding);
    return path;
  },
  appendExportFile: (path, text) => fs.appendFile(path, text, 'utf8'),
  readTextFile,
  readFontAsset: fileName =>
    Platform.OS === 'android'
      ? fs.readFileAssets(`fonts/${fileName}`, 'base64')
      : fs.readFile(`${fs.MainBundlePath}/${fileName}`, 'base64'),
});
