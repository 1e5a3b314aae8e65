import {createHousehold} from '../../../src/store/account/householdThunks';
import {selectIsPaid} from '../../../src/store/entitlement/tierSelectors';
import {selectEntries} from '../../../src/store/entries/entrySelectors';
import {addEntry} from '../../../src/store/entries/entryThunks';
import {selectSyncState} from '../../../src/store/sync/selectSyncState';
import {selectWaitingChangeCount} from '../../../src/store/sync/syncQueue';
import {runSync} from '../../../src/store/sync/syncThunks';
import {buildCat, buildVisit, buildVisits} from '../../support/buildRecords';
import {
  startMember,
  startOwner,
  startSignedInPhone,
} from '../../support/household';
import {startTestServer} from '../../support/startTestServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.stop());

test('a first share of 50,000 visits that is interrupted midway still reaches a new member', async () => {
  const cats = Array.from({length: 2}, () => buildCat());
  const entries = buildVisits(50_000, index => ({catId: cats[index % 2].id}));
  const owner = await startSignedInPhone(server, {tier: 'paid', cats, entries});
  const {apiClient} = owner.services;
  const {sync} = apiClient;
  apiClient.sync = async body => {
    const response = await sync(body);
    return body.cursor < 20_000
      ? response
      : Promise.reject(new Error('response lost'));
  };
  await owner.dispatch(createHousehold(cats.map(cat => cat.id)));
  await owner.dispatch(runSync());
  expect(owner.select(selectWaitingChangeCount)).toBeGreaterThan(20_000);

  apiClient.sync = sync;
  const restartedOwner = await owner.restart();
  await restartedOwner.dispatch(runSync());
  const member = await startMember(server, restartedOwner);

  expect(cats.map(cat => member.select(selectEntries, cat.id).length)).toEqual([
    25_000, 25_000,
  ]);
});

describe("when the owner's subscription lapses", () => {
  const cat = buildCat();

  const logDuringLapse = async () => {
    const owner = await startOwner(server, {
      cats: [cat],
      entries: [buildVisit({catId: cat.id})],
    });
    const member = await startMember(server, owner);
    const {purchaseToken} = await owner.services.billing.getEntitlement();
    await server.setPurchase(purchaseToken, {isActive: false});
    await member.dispatch(addEntry({catId: cat.id, kind: 'pee'}));

    const syncAndCountEntries = async () => {
      await member.dispatch(runSync());
      await owner.dispatch(runSync());
      return [owner, member].map(
        phone => phone.select(selectEntries, cat.id).length,
      );
    };
    return {member, purchaseToken, syncAndCountEntries};
  };

  test('sync stops and removes nothing', async () => {
    const {member, syncAndCountEntries} = await logDuringLapse();

    expect(await syncAndCountEntries()).toEqual([1, 2]);
    expect(member.select(selectSyncState)).toBe('lapsed');
  });

  test('a member loses the paid tier', async () => {
    const {member, syncAndCountEntries} = await logDuringLapse();

    await syncAndCountEntries();

    expect(member.select(selectIsPaid)).toBe(false);
  });

  test('renewal sends what waited', async () => {
    const {purchaseToken, syncAndCountEntries} = await logDuringLapse();
    await syncAndCountEntries();

    await server.setPurchase(purchaseToken, {isActive: true});

    expect(await syncAndCountEntries()).toEqual([2, 2]);
  });
});
