import {randomBytes, randomUUID} from 'node:crypto';
import {mkdir, open, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {decryptBytes, encryptBytes, KEY_BYTES} from './encryption.js';

const flushDirectory = async directory => {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
};

const writeFileAtomically = async (filePath, content) => {
  const directory = path.dirname(filePath);
  const temporaryPath = path.join(directory, `${randomUUID()}.tmp`);
  await mkdir(directory, {recursive: true, mode: 0o700});
  try {
    await writeFile(temporaryPath, content, {mode: 0o600, flush: true});
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, {force: true});
    throw error;
  }
  await flushDirectory(directory);
};

/** Encrypted files, in one directory per account. Ids must be valid UUIDs. */
export const createPhotoStore = ({photoDirectory, photoMasterKey}) => {
  const getFilePath = ({userId, photoId}) =>
    path.join(photoDirectory, userId, photoId);

  const unwrapKey = ({userId, wrappedKey}) => {
    try {
      return decryptBytes(wrappedKey, {key: photoMasterKey, context: userId});
    } catch (cause) {
      throw new Error(
        "PHOTO_MASTER_KEY does not decrypt the account's photo key",
        {cause},
      );
    }
  };

  const getCipherOptions = photo => ({
    key: unwrapKey(photo),
    context: photo.photoId,
  });

  const generateWrappedKey = userId =>
    encryptBytes(randomBytes(KEY_BYTES), {
      key: photoMasterKey,
      context: userId,
    });

  const writePhoto = (photo, jpeg) =>
    writeFileAtomically(
      getFilePath(photo),
      encryptBytes(jpeg, getCipherOptions(photo)),
    );

  /** Returns null if the account has no such photo. */
  const readPhoto = async photo => {
    try {
      const encrypted = await readFile(getFilePath(photo));
      return decryptBytes(encrypted, getCipherOptions(photo));
    } catch (error) {
      if (error.code === 'ENOENT') {
        return null;
      }
      throw error;
    }
  };

  return {
    generateWrappedKey,
    writePhoto,
    readPhoto,
    deletePhoto: photo => rm(getFilePath(photo), {force: true}),
    deleteAllPhotos: userId =>
      rm(path.join(photoDirectory, userId), {recursive: true, force: true}),
  };
};
