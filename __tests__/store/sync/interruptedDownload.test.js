import {
  selectBannerAlerts,
  selectStrainingAlerts,
} from '../../../src/store/anomalies/alertSelectors';
import {
  addEntry,
  editEntry,
  moveEntryToCat,
} from '../../../src/store/entries/entryThunks';
import {storePhoto} from '../../../src/store/photos/photoThunks';
import {runSync} from '../../../src/store/sync/syncThunks';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {
  createBackend,
  joinOwner,
  startMember,
  startOwner,
  startSignedInPhone,
} from '../../support/household';
import {createDeferred, flushPromises} from '../../support/phone';

const tabby = buildCat({name: 'Tabby'});
const miso = buildCat({name: 'Miso'});
const oldVisit = buildVisit({catId: tabby.id, at: '2027-03-01T08:00:00Z'});

const startPagedOwner = async () => {
  const backend = createBackend({pageSize: 3});
  const owner = await startOwner(backend, {
    cats: [tabby, miso],
    entries: [oldVisit],
  });
  return {backend, owner};
};

const logPees = async (phone, count) => {
  for (let index = 0; index < count; index += 1) {
    await phone.dispatch(addEntry({catId: tabby.id, kind: 'pee'}));
  }
};

const mockLaterPages = ({services: {apiClient}}, implementation) => {
  const {sync} = apiClient;
  return jest
    .spyOn(apiClient, 'sync')
    .mockImplementationOnce(sync)
    .mockImplementation(implementation);
};

const rejectRequest = () => Promise.reject(new Error('connection reset'));

test('an interrupted first download raises no warning', async () => {
  const {backend, owner} = await startPagedOwner();
  await logPees(owner, 3);
  const member = await startSignedInPhone(backend);
  mockLaterPages(member, rejectRequest);

  await joinOwner(member, owner);

  expect({
    figures: member
      .select(selectBannerAlerts)
      .map(({finding}) => finding.figures),
    vibrationCount: member.services.vibration.vibrationCount,
  }).toEqual({figures: [], vibrationCount: 0});
});

test('a first download that keeps failing stops holding warnings back', async () => {
  const {backend, owner} = await startPagedOwner();
  await logPees(owner, 3);
  const member = await startSignedInPhone(backend);
  mockLaterPages(member, rejectRequest);
  await joinOwner(member, owner);

  await member.dispatch(runSync());

  expect(member.services.vibration.vibrationCount).toBe(1);
});

test('an attempt logged during a download shows the straining card', async () => {
  const {backend, owner} = await startPagedOwner();
  const member = await startMember(backend, owner);
  await logPees(owner, 4);
  mockLaterPages(member, () => createDeferred().promise);
  member.store.dispatch(runSync());
  await flushPromises();

  await member.dispatch(addEntry({catId: miso.id, kind: 'attempt'}));

  expect(member.select(selectStrainingAlerts)).toHaveLength(1);
});

test('an interruption between a tombstone and its moved entry keeps the photo', async () => {
  const {backend, owner} = await startPagedOwner();
  const {uri} = await owner.services.imagePicker.pickPhoto('camera');
  const photoId = await owner.dispatch(storePhoto(uri));
  await owner.dispatch(editEntry(oldVisit.id, {photoId}));
  const member = await startMember(backend, owner);
  const movedVisit = await member.dispatch(
    moveEntryToCat(oldVisit.id, miso.id),
  );
  await logPees(member, 3);
  await member.dispatch(editEntry(movedVisit.id, {color: 'red'}));
  const sync = mockLaterPages(owner, rejectRequest);

  await owner.dispatch(runSync());
  sync.mockRestore();
  await owner.dispatch(runSync());

  expect([...owner.services.fileSystem.files.keys()]).toEqual([
    `photos/${photoId}.jpg`,
  ]);
});
