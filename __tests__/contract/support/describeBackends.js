import {randomUUID} from 'node:crypto';
import {createDevApiClient} from '../../../dev/devApiClient';
import {createFakeBackend} from '../../../dev/fakes/fakeBackend';
import {createFakeServices} from '../../../dev/fakes/fakeServices';
import {startTestServer} from '../../support/startTestServer';

const startRealBackend = async () => {
  const server = await startTestServer();
  return {
    ...server,
    createApiClient: services =>
      createDevApiClient({baseUrl: server.url, ...services}),
  };
};

export const expectRefusal = (request, code, statusCode) =>
  expect(request).rejects.toMatchObject({code, statusCode});

/** Defines the tests of `defineTests` once for the fake and once for the server. */
export const describeBackends = defineTests =>
  describe.each([
    ['the in-memory backend', createFakeBackend],
    ['the real server', startRealBackend],
  ])('%s', (_, startBackend) => {
    let backend;
    beforeAll(async () => {
      backend = await startBackend();
    });
    afterAll(() => backend?.stop?.());

    const createPhone = () => {
      const {tokenStorage, networkStatus} = createFakeServices();
      const client = backend.createApiClient({tokenStorage, networkStatus});
      return {client, networkStatus};
    };

    const signIn = async (email = `${randomUUID()}@example.com`) => {
      const phone = createPhone();
      await phone.client.requestCode(email);
      const code = await backend.readCode(email.trim().toLowerCase());
      const {userId} = await phone.client.verifyCode(email, code);
      return {...phone, email, userId};
    };

    const createSubscriber = async () => {
      const user = await signIn();
      const purchaseToken = `dev-${randomUUID()}`;
      await user.client.putSubscription({platform: 'ios', purchaseToken});
      return {...user, purchaseToken};
    };

    defineTests({
      createPhone,
      signIn,
      createSubscriber,
      createOwner: async () => {
        const owner = await createSubscriber();
        return {...owner, household: await owner.client.createHousehold()};
      },
      createMember: async ({household}) => {
        const member = await signIn();
        await member.client.joinHousehold(household.inviteCode);
        return member;
      },
      readCode: email => backend.readCode(email),
      setPurchase: ({purchaseToken}, fields) =>
        backend.setPurchase(purchaseToken, fields),
    });
  });
