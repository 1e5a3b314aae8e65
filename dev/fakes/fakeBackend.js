import {SIGN_IN_CODE_LENGTH} from '@pawtally/records';
import {DAY_MS} from '../../src/utils/time.js';
import {assertRequest} from './fakeApiError.js';
import {JPEG_URI_PREFIX} from './fakeFiles.js';
import {createFakeHouseholds} from './fakeHouseholds.js';

const normalizeEmail = email => email.trim().toLowerCase();

// As over HTTP, neither side can see the other's objects.
const cloneJson = value =>
  value === undefined ? undefined : JSON.parse(JSON.stringify(value));

const mapValues = (object, transform) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );

/**
 * The server's rules on maps in memory, without rate limits or token expiry.
 * The tests in __tests__/contract run against both this and the real server.
 */
export const createFakeBackend = ({
  pageSize = 1000,
  clock = {getNow: () => Date.now()},
} = {}) => {
  const codesByEmail = new Map();
  const accountsByEmail = new Map();
  const accountsByToken = new Map();
  const purchasesByToken = new Map();
  let sequenceNumber = 0;

  const generateDigits = length =>
    String(++sequenceNumber).padStart(length, '0');
  const generateId = () => `00000000-0000-4000-8000-${generateDigits(12)}`;
  const getPurchase = account => purchasesByToken.get(account.purchaseToken);
  const households = createFakeHouseholds({
    clock,
    pageSize,
    generateId,
    getPurchase,
  });

  const setPurchase = (purchaseToken, fields) =>
    purchasesByToken.set(purchaseToken, {
      plan: 'monthly',
      autoRenew: true,
      expiresAt: clock.getNow() + (fields.isActive ? 30 * DAY_MS : 0),
      ...fields,
    });

  const verifyCode = (email, code) => {
    const sent = codesByEmail.get(email);
    assertRequest(sent && !sent.isUsed && sent.code === code, 'INVALID_CODE');
    sent.isUsed = true;
    if (!accountsByEmail.has(email)) {
      accountsByEmail.set(email, {
        userId: generateId(),
        email,
        household: null,
        photos: new Map(),
        recordLogs: new Set(),
      });
    }
    return accountsByEmail.get(email);
  };

  const authorizedRoutes = {
    ...households.routes,

    deleteAccount: account => {
      account.recordLogs.forEach(log => log.removeAuthor(account.userId));
      if (account.household) {
        households.leaveHousehold(account);
      }
      accountsByEmail.delete(account.email);
      for (const [token, owner] of accountsByToken) {
        if (owner === account) {
          accountsByToken.delete(token);
        }
      }
    },

    putSubscription: (account, {purchaseToken}) => {
      if (
        purchaseToken.startsWith('dev-') &&
        !purchasesByToken.has(purchaseToken)
      ) {
        setPurchase(purchaseToken, {isActive: true});
      }
      const purchase = purchasesByToken.get(purchaseToken);
      assertRequest(purchase?.isActive, 'SUBSCRIPTION_REQUIRED');
      const isInUse = [...accountsByEmail.values()].some(
        other => other !== account && other.purchaseToken === purchaseToken,
      );
      assertRequest(!isInUse, 'PURCHASE_IN_USE');
      account.purchaseToken = purchaseToken;
      const {plan, expiresAt, autoRenew} = purchase;
      return {tier: 'paid', plan, renewsAt: expiresAt, autoRenew};
    },

    uploadPhoto: (account, photoId, uri) => {
      const isPaid = [account, account.household?.owner].some(
        payer => payer && getPurchase(payer)?.isActive,
      );
      assertRequest(isPaid, 'SUBSCRIPTION_REQUIRED');
      account.photos.set(photoId, uri.slice(JPEG_URI_PREFIX.length));
    },

    downloadPhoto: ({photos}, photoId) => {
      assertRequest(photos.has(photoId), 'PHOTO_NOT_FOUND');
      return photos.get(photoId);
    },

    deletePhoto: ({photos}, photoId) => {
      photos.delete(photoId);
    },
  };

  const createApiClient = ({tokenStorage, networkStatus}) => {
    const assertOnline = () =>
      assertRequest(networkStatus.isConnected(), 'NETWORK_ERROR');

    const authorizeRoute =
      route =>
      async (...args) => {
        const tokens = await tokenStorage.readTokens();
        assertRequest(tokens, 'SIGN_IN_REQUIRED');
        assertOnline();
        const account = accountsByToken.get(tokens.accessToken);
        if (!account) {
          await tokenStorage.clearTokens();
        }
        assertRequest(account, 'SIGN_IN_REQUIRED');
        return cloneJson(route(account, ...cloneJson(args)));
      };

    return {
      ...mapValues(authorizedRoutes, authorizeRoute),
      getPageUrl: page => `https://pawtally.test/${page}`,
      requestCode: async email => {
        assertOnline();
        assertRequest(/^[^\s@]+@[^\s@]+$/.test(email.trim()), 'INVALID_EMAIL');
        codesByEmail.set(normalizeEmail(email), {
          code: generateDigits(SIGN_IN_CODE_LENGTH),
          isUsed: false,
        });
      },
      verifyCode: async (email, code) => {
        assertOnline();
        const account = verifyCode(normalizeEmail(email), code);
        const tokens = {accessToken: generateId(), refreshToken: generateId()};
        accountsByToken.set(tokens.accessToken, account);
        await tokenStorage.writeTokens(tokens);
        return {userId: account.userId};
      },
      signOut: async () => {
        const tokens = await tokenStorage.readTokens();
        if (networkStatus.isConnected()) {
          accountsByToken.delete(tokens?.accessToken);
        }
        await tokenStorage.clearTokens();
      },
    };
  };

  return {
    createApiClient,
    setPurchase,
    readCode: email => codesByEmail.get(normalizeEmail(email))?.code,
  };
};
