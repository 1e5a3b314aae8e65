import {SAMPLE_JPEG_BASE64} from '../../../dev/fakes/fakeFiles';
import {deleteAccountAndData} from '../../../src/store/account/deleteAccountAndData';
import {addEntry, deleteEntry} from '../../../src/store/entries/entryThunks';
import {storePhoto} from '../../../src/store/photos/photoThunks';
import {transferPhotos} from '../../../src/store/photos/photoTransfers';
import {runSync} from '../../../src/store/sync/syncThunks';
import {buildCat} from '../../support/buildRecords';
import {
  signInPhone,
  startHousehold,
  startSignedInPhone,
} from '../../support/household';
import {createDeferred, flushPromises, startPhone} from '../../support/phone';

const cat = buildCat();

const logWithPhoto = async phone => {
  const {uri} = await phone.services.imagePicker.pickPhoto('camera');
  const photoId = await phone.dispatch(storePhoto(uri));
  return phone.dispatch(addEntry({catId: cat.id, kind: 'pee', photoId}));
};

test("a deleted account's photos are backed up to the next account", async () => {
  const {backend, owner} = await startHousehold({cats: [cat]});
  const {photoId} = await logWithPhoto(owner);
  const secondPhone = await startSignedInPhone(backend, {
    email: 'owner@example.com',
  });
  await secondPhone.dispatch(deleteAccountAndData());
  await owner.dispatch(runSync());

  await signInPhone(owner, backend, 'owner@example.com');
  await owner.dispatch(transferPhotos());

  await expect(owner.services.apiClient.downloadPhoto(photoId)).resolves.toBe(
    SAMPLE_JPEG_BASE64,
  );
});

test('deleting an entry during the download of its photo deletes both copies', async () => {
  const {backend, owner} = await startHousehold({cats: [cat]});
  const visit = await logWithPhoto(owner);
  const newPhone = await startPhone({backend});
  const {apiClient, fileSystem} = newPhone.services;
  const download = createDeferred();
  jest.spyOn(apiClient, 'downloadPhoto').mockReturnValueOnce(download.promise);
  await signInPhone(newPhone, backend, 'owner@example.com');

  await newPhone.dispatch(deleteEntry(visit.id));
  download.resolve(SAMPLE_JPEG_BASE64);
  await flushPromises();

  const [{status}] = await Promise.allSettled([
    apiClient.downloadPhoto(visit.photoId),
  ]);
  expect({fileCount: fileSystem.files.size, status}).toEqual({
    fileCount: 0,
    status: 'rejected',
  });
});

test('three failures in a row stop the remaining uploads', async () => {
  const {owner} = await startHousehold({cats: [cat]});
  const uploadPhoto = jest
    .spyOn(owner.services.apiClient, 'uploadPhoto')
    .mockRejectedValue(new Error('connection reset'));
  for (let index = 0; index < 20; index += 1) {
    await logWithPhoto(owner);
  }
  uploadPhoto.mockClear();

  await owner.dispatch(transferPhotos());

  expect(uploadPhoto).toHaveBeenCalledTimes(3);
});
