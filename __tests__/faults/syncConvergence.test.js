import fc from 'fast-check';
import {buildCat} from '../support/buildRecords';
import {createBackend, startMember, startOwner} from '../support/household';
import {stopAllStores} from '../support/phone';
import {startTestServer} from '../support/startTestServer';
import {startSimulatedPhone} from './support/simulatedPhone';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const REAL_SERVER_SCHEDULE_COUNT = Math.ceil(SCHEDULE_COUNT / 20);
const SEED = 20270330;

jest.setTimeout(SCHEDULE_COUNT * 2000);

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  name: fc.constantFrom(
    'logVisit',
    'logWeight',
    'editNote',
    'backdateVisit',
    'moveVisit',
    'deleteVisit',
    'renameCat',
    'skewClock',
    'startSync',
    'goOffline',
    'loseResponses',
    'delayResponses',
    'repairNetwork',
    'restartApp',
  ),
  number: fc.nat(999),
});
const scheduleArbitrary = fc.array(stepArbitrary, {maxLength: 60, size: 'max'});

const startThreePhones = async (server, onVersion) => {
  const cats = [buildCat(), buildCat()];
  const owner = await startOwner(server, {cats});
  const phones = [
    owner,
    await startMember(server, owner),
    await startMember(server, owner),
  ];
  stopAllStores();
  const catIds = cats.map(cat => cat.id);
  return Promise.all(
    phones.map(({services}) =>
      startSimulatedPhone(services, catIds, onVersion),
    ),
  );
};

// The first round uploads everything, and the second downloads it.
const syncEveryPhone = async phones => {
  for (const phone of [...phones, ...phones]) {
    await phone.runStep('repairNetwork');
    await phone.finishSync();
  }
};

const runSchedule = async (server, schedule) => {
  const versions = [];
  const phones = await startThreePhones(server, version =>
    versions.push(version),
  );
  // A visit that every phone has, so that edits conflict from the first step.
  await phones[0].runStep('logVisit', 0);
  await syncEveryPhone(phones);

  for (const {phoneIndex, name, number} of schedule) {
    await phones[phoneIndex].runStep(name, number);
  }
  await syncEveryPhone(phones);
  await Promise.all(phones.map(phone => phone.runStep('restartApp')));
  await Promise.all(phones.map(phone => phone.finishSync()));
  stopAllStores();

  return {versions, histories: phones.map(phone => phone.listSortedRecords())};
};

const checkSchedules = (getServer, numRuns) =>
  fc.assert(
    fc.asyncProperty(scheduleArbitrary, async schedule => {
      const {versions, histories} = await runSchedule(getServer(), schedule);
      const [history] = histories;

      expect(histories).toEqual([history, history, history]);
      for (const version of versions) {
        const survivors = history.filter(record => record.id === version.id);
        expect(survivors).toHaveLength(1);
        expect(survivors[0].updatedAt).toBeGreaterThanOrEqual(
          version.updatedAt,
        );
        expect(versions).toContainEqual(survivors[0]);
      }
    }),
    {numRuns, seed: SEED},
  );

describe('three phones converge on the latest version of every record', () => {
  test('on the in-memory backend', () =>
    checkSchedules(() => createBackend({pageSize: 3}), SCHEDULE_COUNT));

  test('on the real server', async () => {
    const server = await startTestServer();

    await checkSchedules(() => server, REAL_SERVER_SCHEDULE_COUNT).finally(
      server.stop,
    );
  });
});
