import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {copyFile, readFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {createPhotoStore} from '../../../server/photos/photoStore.js';
import {readSettings} from '../../../server/settings.js';
import {createTestClient, JPEG} from '../support/testClient.mjs';

const client = await createTestClient();
const settings = readSettings(client.variables);

const uploadPhoto = async () => {
  const user = await client.signInSubscriber();
  const photoId = randomUUID();
  await user.putPhoto(photoId);
  const [row] = await client.query(
    'SELECT wrapped_photo_key FROM users WHERE id = $1',
    [user.userId],
  );
  return {userId: user.userId, photoId, wrappedKey: row.wrapped_photo_key};
};

const getFilePath = ({userId, photoId}) =>
  path.join(settings.photoDirectory, userId, photoId);

test('a stored photo holds none of its plain text', async () => {
  const photo = await uploadPhoto();

  const content = await readFile(getFilePath(photo));

  assert.equal(content.includes('Tabby'), false);
});

test('the master key and the wrapped key read a stored photo', async () => {
  const photo = await uploadPhoto();

  assert.deepEqual(await createPhotoStore(settings).readPhoto(photo), JPEG);
});

test('a stored photo is unreadable without the master key', async () => {
  const photo = await uploadPhoto();
  const store = createPhotoStore({
    ...settings,
    photoMasterKey: randomBytes(32),
  });

  await assert.rejects(store.readPhoto(photo), /PHOTO_MASTER_KEY/);
});

test("a stored photo is unreadable with another account's key", async () => {
  const photo = await uploadPhoto();
  const copy = {...(await uploadPhoto()), photoId: photo.photoId};

  await copyFile(getFilePath(photo), getFilePath(copy));

  await assert.rejects(
    createPhotoStore(settings).readPhoto(copy),
    /unable to authenticate data/,
  );
});
