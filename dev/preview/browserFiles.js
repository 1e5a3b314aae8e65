import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {decodeBinaryString} from '../../src/services/httpClient.js';
import {
  createFakeDocumentPicker,
  createFakeFileSystem,
} from '../fakes/fakeFiles.js';
import {createElement} from './createElement.js';
import {phoneId} from './settings.js';

const MAX_PHOTO_PIXELS = 1600;

const readFontAsset = async fileName => {
  const response = await fetch(`/src/assets/fonts/${fileName}`);
  return btoa(decodeBinaryString(await response.arrayBuffer()));
};

// The fake file system, with its photos mirrored to IndexedDB.
const openFileSystem = async () => {
  const fake = createFakeFileSystem(readFontAsset);
  const database = createAsyncStorage(`photos-${phoneId}`);
  const photos = await database.getMany(await database.getAllKeys());
  for (const [localPath, content] of Object.entries(photos)) {
    fake.files.set(localPath, {content, encoding: 'base64'});
  }
  const persistPhoto = async localPath => {
    await database.setItem(localPath, fake.files.get(localPath).content);
    return localPath;
  };
  return {
    ...fake,
    savePhoto: (photoId, uri) =>
      fake.savePhoto(photoId, uri).then(persistPhoto),
    writePhoto: (photoId, base64) =>
      fake.writePhoto(photoId, base64).then(persistPhoto),
    deletePhoto: localPath =>
      fake.deletePhoto(localPath).then(() => database.removeItem(localPath)),
    deleteAllFiles: () => fake.deleteAllFiles().then(() => database.clear()),
  };
};

const chooseFile = accept =>
  new Promise(resolve => {
    createElement('input', {
      type: 'file',
      accept,
      onchange: event => resolve(event.target.files[0] ?? null),
      oncancel: () => resolve(null),
    }).click();
  });

const pickPhoto = async () => {
  const file = await chooseFile('image/*');
  if (file === null) {
    return null;
  }
  const image = await createImageBitmap(file);
  const longSide = Math.max(image.width, image.height);
  const scale = Math.min(1, MAX_PHOTO_PIXELS / longSide);
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  const canvas = createElement('canvas', {width, height});
  canvas.getContext('2d').drawImage(image, 0, 0, width, height);
  return {uri: canvas.toDataURL('image/jpeg', 0.8)};
};

const createDocumentPicker = fileSystem => {
  const fake = createFakeDocumentPicker(fileSystem);
  return {
    pickFile: async options => {
      const file = await chooseFile('');
      fake.setFile(file && (await file.text()));
      return fake.pickFile(options);
    },
  };
};

const createShareSheet = fileSystem => ({
  shareFile: async ({path, mimeType}) => {
    const {content, encoding} = fileSystem.files.get(path);
    const body =
      encoding === 'base64'
        ? Uint8Array.from(atob(content), character => character.charCodeAt(0))
        : content;
    createElement('a', {
      href: URL.createObjectURL(new Blob([body], {type: mimeType})),
      download: path.split('/').pop(),
    }).click();
    return {isShared: true};
  },
  shareText: message => navigator.clipboard.writeText(message),
});

export const openFileServices = async () => {
  const fileSystem = await openFileSystem();
  return {
    fileSystem,
    documentPicker: createDocumentPicker(fileSystem),
    imagePicker: {pickPhoto},
    shareSheet: createShareSheet(fileSystem),
  };
};
