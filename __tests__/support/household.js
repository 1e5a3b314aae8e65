import {randomUUID} from 'node:crypto';
import {createFakeBackend} from '../../dev/fakes/fakeBackend';
import {createFakeClock} from '../../dev/fakes/fakeClock';
import {selectHousehold} from '../../src/store/account/accountSlice';
import {requestSignInCode, signIn} from '../../src/store/account/accountThunks';
import {
  createHousehold,
  joinHousehold,
} from '../../src/store/account/householdThunks';
import {runSync} from '../../src/store/sync/syncThunks';
import {createDeferred, startPhone} from './phone';

export const createBackend = options =>
  createFakeBackend({
    clock: createFakeClock('2027-03-30T12:00:00Z'),
    ...options,
  });

/** `server` is a fake backend, or a real server from startTestServer. */
export const signInPhone = async (phone, server, email) => {
  await phone.dispatch(requestSignInCode(email));
  await phone.dispatch(signIn(email, await server.readCode(email)));
  await phone.dispatch(runSync());
};

export const startSignedInPhone = async (
  server,
  {email = `${randomUUID()}@example.com`, ...options} = {},
) => {
  const api = server.url
    ? {serverUrl: server.url, now: Date.now()}
    : {backend: server};
  const phone = await startPhone({...api, ...options});
  await signInPhone(phone, server, email);
  return phone;
};

/** Starts a paying owner who shares `sharedCats`, by default all of `cats`. */
export const startOwner = async (
  server,
  {cats, sharedCats = cats, ...options},
) => {
  const owner = await startSignedInPhone(server, {
    tier: 'paid',
    cats,
    ...options,
  });
  await owner.dispatch(createHousehold(sharedCats.map(cat => cat.id)));
  await owner.dispatch(runSync());
  return owner;
};

export const joinOwner = async (phone, owner) => {
  await phone.dispatch(joinHousehold(owner.select(selectHousehold).inviteCode));
  await phone.dispatch(runSync());
};

export const startMember = async (server, owner, options) => {
  const member = await startSignedInPhone(server, options);
  await joinOwner(member, owner);
  return member;
};

/** Starts an owner and a member who are in sync, on a fake backend. */
export const startHousehold = async ownerOptions => {
  const backend = createBackend();
  const owner = await startOwner(backend, {
    email: 'owner@example.com',
    ...ownerOptions,
  });
  const member = await startMember(backend, owner, {
    email: 'member@example.com',
  });
  return {backend, owner, member};
};

/** Delays the phone's next sync response until the returned function is called. */
export const delayNextResponse = ({services: {apiClient}}) => {
  const {sync} = apiClient;
  const deferred = createDeferred();
  jest.spyOn(apiClient, 'sync').mockImplementationOnce(async body => {
    const response = await sync(body);
    await deferred.promise;
    return response;
  });
  return deferred.resolve;
};
