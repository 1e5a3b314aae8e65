import {
  selectHousehold,
  selectIsSessionExpired,
  selectIsSignedIn,
  selectUserId,
} from '../../../src/store/account/accountSlice';
import {signOut} from '../../../src/store/account/accountThunks';
import {deleteAccountAndData} from '../../../src/store/account/deleteAccountAndData';
import {
  createHousehold,
  leaveHousehold,
  refreshHousehold,
  removeMember,
} from '../../../src/store/account/householdThunks';
import {selectCat} from '../../../src/store/cats/catsSlice';
import {selectIsPaid} from '../../../src/store/entitlement/tierSelectors';
import {selectEntries} from '../../../src/store/entries/entrySelectors';
import {addEntry} from '../../../src/store/entries/entryThunks';
import {selectWaitingChangeCount} from '../../../src/store/sync/syncQueue';
import {selectCursor} from '../../../src/store/sync/syncSlice';
import {runSync} from '../../../src/store/sync/syncThunks';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {
  createBackend,
  joinOwner,
  signInPhone,
  startHousehold,
  startSignedInPhone,
} from '../../support/household';
import {createPhone, flushPromises, startStore} from '../../support/phone';

const cat = buildCat();

const startWithOneVisit = () =>
  startHousehold({cats: [cat], entries: [buildVisit({catId: cat.id})]});
const logPee = () => addEntry({catId: cat.id, kind: 'pee'});

test.each([
  ['leaving', ({member}) => member.dispatch(leaveHousehold())],
  [
    'removal',
    ({owner, member}) =>
      owner.dispatch(removeMember(member.select(selectUserId))),
  ],
  ['dissolution', ({owner}) => owner.dispatch(leaveHousehold())],
  [
    'sign-in as someone else',
    ({backend, member}) => signInPhone(member, backend, 'other@example.com'),
  ],
])(
  'after %s the phone keeps a private copy and no sync state',
  async (description, endMembership) => {
    const household = await startWithOneVisit();
    const {member} = household;

    await endMembership(household);
    await member.dispatch(logPee());

    expect(member.select(selectCat, cat.id).householdId).toBeNull();
    expect(member.select(selectEntries, cat.id)).toHaveLength(2);
    expect(member.select(selectCursor)).toBe(0);
    expect(member.select(selectWaitingChangeCount)).toBe(0);
  },
);

test('rejoining uploads what was logged meanwhile', async () => {
  const {owner, member} = await startWithOneVisit();
  await member.dispatch(leaveHousehold());
  const visit = await member.dispatch(logPee());

  await owner.dispatch(refreshHousehold());
  await joinOwner(member, owner);
  await owner.dispatch(runSync());

  expect(owner.select(selectEntries, cat.id)).toContainEqual(visit);
});

test('what is logged while signed out is sent after signing in again', async () => {
  const {backend, owner, member} = await startWithOneVisit();
  await member.dispatch(signOut());
  const visit = await member.dispatch(logPee());

  await signInPhone(member, backend, 'member@example.com');
  await owner.dispatch(runSync());

  expect(owner.select(selectEntries, cat.id)).toContainEqual(visit);
});

test('signing in on a new phone brings the household', async () => {
  const {backend} = await startWithOneVisit();

  const newPhone = await startSignedInPhone(backend, {
    email: 'member@example.com',
  });

  expect(newPhone.select(selectEntries, cat.id)).toHaveLength(1);
});

test('a member has the paid tier only while signed in', async () => {
  const {member} = await startWithOneVisit();
  expect(member.select(selectIsPaid)).toBe(true);

  await member.dispatch(signOut());

  expect(member.select(selectIsPaid)).toBe(false);
});

test("a lapse in the owner's store ends the owner's paid tier before the server knows", async () => {
  const {owner} = await startWithOneVisit();

  owner.services.billing.setEntitlement({tier: 'free'});
  await flushPromises();

  expect(owner.select(selectIsPaid)).toBe(false);
});

test('a refused session asks for sign-in and keeps the queue', async () => {
  const {member} = await startWithOneVisit();
  await member.services.tokenStorage.writeTokens({
    accessToken: 'revoked',
    refreshToken: 'revoked',
  });

  await member.dispatch(logPee());

  expect(member.select(selectIsSessionExpired)).toBe(true);
  expect(member.select(selectWaitingChangeCount)).toBe(1);
});

test('a network failure does not sign the user out', async () => {
  const {member} = await startWithOneVisit();

  member.services.networkStatus.setConnected(false);
  await member.dispatch(runSync());

  expect(member.select(selectIsSignedIn)).toBe(true);
});

test('creating a household again after a lost response shares the cats', async () => {
  const owner = await startSignedInPhone(createBackend(), {
    tier: 'paid',
    cats: [cat],
  });
  await owner.services.apiClient.createHousehold();

  await owner.dispatch(createHousehold([cat.id]));

  expect(owner.select(selectCat, cat.id).householdId).toBe(
    owner.select(selectHousehold).id,
  );
});

test("a deleted member's entries stay in the household without an author", async () => {
  const {owner, member} = await startWithOneVisit();
  const visit = await member.dispatch(logPee());
  await owner.dispatch(runSync());

  await member.dispatch(deleteAccountAndData());
  await owner.dispatch(runSync());

  expect(owner.select(selectEntries, cat.id)).toContainEqual({
    ...visit,
    authorId: null,
  });
});

test('a first launch clears the tokens of an earlier install', async () => {
  const services = await createPhone();
  await services.tokenStorage.writeTokens({
    accessToken: 'old',
    refreshToken: 'old',
  });

  await startStore(services);

  expect(await services.tokenStorage.readTokens()).toBeNull();
});
