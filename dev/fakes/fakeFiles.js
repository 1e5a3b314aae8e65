import {createServiceError} from '../../src/services/serviceError.js';

export const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';
// An orange square of 8 by 8 pixels.
export const SAMPLE_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABf/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKgBBJ//2Q==';
const PICKED_FILE_PATH = 'imports/picked-file';

const rejectFontAsset = async fileName => {
  throw new Error(`option readFontAsset is required to read "${fileName}"`);
};

export const createFakeFileSystem = (readFontAsset = rejectFontAsset) => {
  const files = new Map();

  const readContent = path => {
    if (!files.has(path)) {
      throw createServiceError('ENOENT', `no file at path "${path}"`);
    }
    return files.get(path).content;
  };

  const writePhoto = async (photoId, base64) => {
    const localPath = `photos/${photoId}.jpg`;
    files.set(localPath, {content: base64, encoding: 'base64'});
    return localPath;
  };

  return {
    files,
    readFontAsset,
    writePhoto,
    savePhoto: (photoId, uri) =>
      writePhoto(photoId, uri.slice(JPEG_URI_PREFIX.length)),
    // As on a phone, a missing file gives a URI that fails to load.
    getPhotoUri: localPath =>
      JPEG_URI_PREFIX + (files.get(localPath)?.content ?? ''),
    deletePhoto: async localPath => {
      files.delete(localPath);
    },
    deleteAllFiles: async () => files.clear(),
    writeExportFile: async (fileName, content, encoding) => {
      const path = `exports/${fileName}`;
      files.set(path, {content, encoding});
      return path;
    },
    appendExportFile: async (path, text) => {
      files.set(path, {content: readContent(path) + text, encoding: 'utf8'});
    },
    readTextFile: async path => readContent(path),
  };
};

export const createFakeShareSheet = () => {
  const sharedFiles = [];
  let isDismissed = false;
  return {
    sharedFiles,
    setDismissed: value => {
      isDismissed = value;
    },
    shareFile: async file => {
      if (!isDismissed) {
        sharedFiles.push(file);
      }
      return {isShared: !isDismissed};
    },
    shareText: async () => {},
  };
};

export const createFakeDocumentPicker = fileSystem => {
  let content = null;
  return {
    /** Sets the text of the file to pick; null cancels the picker. */
    setFile: text => {
      content = text;
    },
    pickFile: async ({maxBytes}) => {
      if (content === null) {
        return null;
      }
      if (content.length > maxBytes) {
        throw createServiceError(
          'FILE_TOO_LARGE',
          `file must have at most ${maxBytes} bytes, received ${content.length}`,
        );
      }
      fileSystem.files.set(PICKED_FILE_PATH, {content, encoding: 'utf8'});
      return {path: PICKED_FILE_PATH};
    },
  };
};

export const createFakeImagePicker = () => ({
  pickPhoto: async () => ({uri: JPEG_URI_PREFIX + SAMPLE_JPEG_BASE64}),
});
