import {selectHousehold} from '../../../src/store/account/accountSlice';
import {deleteAccountAndData} from '../../../src/store/account/deleteAccountAndData';
import {createHousehold} from '../../../src/store/account/householdThunks';
import {selectCat} from '../../../src/store/cats/catsSlice';
import {selectEntries} from '../../../src/store/entries/entrySelectors';
import {addEntry} from '../../../src/store/entries/entryThunks';
import {refreshAndSync, runSync} from '../../../src/store/sync/syncThunks';
import {buildCat} from '../../support/buildRecords';
import {
  createBackend,
  startHousehold,
  startSignedInPhone,
} from '../../support/household';
import {createDeferred, flushPromises, startPhone} from '../../support/phone';

const cat = buildCat({name: 'Tabby'});
const logPee = () => addEntry({catId: cat.id, kind: 'pee'});

const loseNextResponse = ({services: {apiClient}}, method) => {
  const sendRequest = apiClient[method];
  jest.spyOn(apiClient, method).mockImplementationOnce(async () => {
    await sendRequest();
    throw new Error('response lost');
  });
};

test("the owner's first phone syncs again after a renewal in another store", async () => {
  const {backend, owner, member} = await startHousehold({cats: [cat]});
  owner.services.billing.setEntitlement({tier: 'free'});
  const secondPhone = await startSignedInPhone(backend, {
    email: 'owner@example.com',
  });
  backend.setPurchase('dev-renewal', {
    isActive: true,
    expiresAt: Date.parse('2028-03-30T12:00:00Z'),
  });
  secondPhone.services.billing.setEntitlement({
    tier: 'paid',
    purchaseToken: 'dev-renewal',
  });
  await member.dispatch(logPee());

  await owner.dispatch(logPee());
  await owner.dispatch(refreshAndSync());
  await member.dispatch(runSync());

  expect(
    [owner, member].map(phone => phone.select(selectEntries, cat.id).length),
  ).toEqual([2, 2]);
});

test("deleting a member's account sends the queued entries first", async () => {
  const {owner, member} = await startHousehold({cats: [cat]});
  jest
    .spyOn(member.services.apiClient, 'sync')
    .mockRejectedValueOnce(new Error('connection reset'));
  await member.dispatch(logPee());

  await member.dispatch(deleteAccountAndData());
  await owner.dispatch(runSync());

  expect(owner.select(selectEntries, cat.id)).toHaveLength(1);
});

test('a household found by the poll after a lost response shares the chosen cats', async () => {
  const owner = await startSignedInPhone(createBackend(), {
    tier: 'paid',
    cats: [cat],
  });
  loseNextResponse(owner, 'createHousehold');
  await Promise.allSettled([owner.dispatch(createHousehold([cat.id]))]);

  await owner.dispatch(refreshAndSync());

  expect(owner.select(selectCat, cat.id).householdId).toBe(
    owner.select(selectHousehold).id,
  );
});

test('an erase that storage refuses rejects', async () => {
  const phone = await startPhone({cats: [cat]});
  jest
    .spyOn(phone.services.storage, 'clear')
    .mockRejectedValue(new Error('disk full'));

  await expect(phone.dispatch(deleteAccountAndData())).rejects.toThrow();
});

test("a notification scheduled during an erase does not store the cat's name", async () => {
  const phone = await startPhone({cats: [cat]});
  const {notifications, storage} = phone.services;
  const scheduling = createDeferred();
  jest.spyOn(notifications, 'schedule').mockReturnValueOnce(scheduling.promise);
  await phone.dispatch(logPee());

  const deletion = phone.dispatch(deleteAccountAndData());
  await flushPromises();
  scheduling.resolve();
  await deletion;
  await flushPromises();

  expect([...storage.values.values()].join()).not.toContain('Tabby');
});
