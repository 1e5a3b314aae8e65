import {SAMPLE_JPEG_BASE64} from '../../../dev/fakes/fakeFiles';
import {
  deleteEntry,
  editEntry,
  moveEntryToCat,
} from '../../../src/store/entries/entryThunks';
import {selectPhoto} from '../../../src/store/photos/photosSlice';
import {storePhoto} from '../../../src/store/photos/photoThunks';
import {pollTimerFired} from '../../../src/store/runtime/runtimeSlice';
import {readClock} from '../../../src/store/runtime/runtimeThunks';
import {runSync} from '../../../src/store/sync/syncThunks';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {startHousehold, startSignedInPhone} from '../../support/household';
import {flushPromises} from '../../support/phone';

const tabby = buildCat({name: 'Tabby'});
const miso = buildCat({name: 'Miso'});
const visit = buildVisit({catId: tabby.id});

const startWithOneVisit = () =>
  startHousehold({cats: [tabby, miso], entries: [visit]});

const attachPhoto = async phone => {
  const {uri} = await phone.services.imagePicker.pickPhoto('camera');
  const photoId = await phone.dispatch(storePhoto(uri));
  await phone.dispatch(editEntry(visit.id, {photoId}));
  return photoId;
};

const findCopies = async ({services: {fileSystem, apiClient}}, photoId) => {
  const [download] = await Promise.allSettled([
    apiClient.downloadPhoto(photoId),
  ]);
  return {
    isOnPhone: fileSystem.files.has(`photos/${photoId}.jpg`),
    isOnServer: download.value === SAMPLE_JPEG_BASE64,
  };
};

const failUploads = ({services}) =>
  jest
    .spyOn(services.apiClient, 'uploadPhoto')
    .mockRejectedValue(new Error('connection reset'));

test('an attached photo is backed up', async () => {
  const {owner} = await startWithOneVisit();

  const photoId = await attachPhoto(owner);

  expect(await findCopies(owner, photoId)).toEqual({
    isOnPhone: true,
    isOnServer: true,
  });
});

test('a failed upload keeps the local copy', async () => {
  const {owner} = await startWithOneVisit();
  failUploads(owner);

  const photoId = await attachPhoto(owner);

  expect(owner.select(selectPhoto, photoId).uploadState).toBe('failed');
  expect(await findCopies(owner, photoId)).toEqual({
    isOnPhone: true,
    isOnServer: false,
  });
});

test('the delay between upload attempts doubles', async () => {
  const {owner} = await startWithOneVisit();
  const uploadPhoto = failUploads(owner);
  await attachPhoto(owner);

  const attemptCounts = [];
  for (let pollIndex = 0; pollIndex < 7; pollIndex += 1) {
    owner.services.clock.advance(30_000);
    await owner.dispatch(readClock());
    await owner.dispatch(pollTimerFired());
    attemptCounts.push(uploadPhoto.mock.calls.length);
  }

  expect(attemptCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
});

test('a new phone downloads a photo once its entry arrives', async () => {
  const {backend, owner} = await startWithOneVisit();
  const photoId = await attachPhoto(owner);

  const newPhone = await startSignedInPhone(backend, {
    email: 'owner@example.com',
  });

  expect((await findCopies(newPhone, photoId)).isOnPhone).toBe(true);
});

test("another member's photo is requested once and never stored", async () => {
  const {owner, member} = await startWithOneVisit();
  const downloadPhoto = jest.spyOn(member.services.apiClient, 'downloadPhoto');
  await attachPhoto(owner);

  await member.dispatch(pollTimerFired());
  await member.dispatch(pollTimerFired());

  expect(downloadPhoto).toHaveBeenCalledTimes(1);
  expect(member.services.fileSystem.files.size).toBe(0);
});

test.each(['owner', 'member'])(
  "the %s deleting an entry deletes the owner's photo",
  async role => {
    const household = await startWithOneVisit();
    const {owner, member} = household;
    const photoId = await attachPhoto(owner);
    await member.dispatch(runSync());

    await household[role].dispatch(deleteEntry(visit.id));
    await owner.dispatch(runSync());

    expect(await findCopies(owner, photoId)).toEqual({
      isOnPhone: false,
      isOnServer: false,
    });
  },
);

test.each(['owner', 'member'])(
  "the %s moving an entry to another cat keeps the owner's photo",
  async role => {
    const household = await startWithOneVisit();
    const {owner, member} = household;
    const photoId = await attachPhoto(owner);
    await member.dispatch(runSync());

    await household[role].dispatch(moveEntryToCat(visit.id, miso.id));
    await owner.dispatch(runSync());

    expect(await findCopies(owner, photoId)).toEqual({
      isOnPhone: true,
      isOnServer: true,
    });
  },
);

test('a photo deleted offline is deleted from the server after a restart', async () => {
  const {owner} = await startWithOneVisit();
  const photoId = await attachPhoto(owner);
  owner.services.networkStatus.setConnected(false);
  await owner.dispatch(deleteEntry(visit.id));

  await owner.restart();
  owner.services.networkStatus.setConnected(true);
  await flushPromises();

  expect((await findCopies(owner, photoId)).isOnServer).toBe(false);
});
