import {fakeStoreVerifier} from '../../../dev/server/fakeStoreVerifier.js';
import {createServer} from '../../../server/lifecycle.js';
import {readSettings} from '../../../server/settings.js';
import {createTestEnvironment} from './testEnvironment.mjs';

/** The real app in this process, with a store whose verdicts a test sets. */
export const createTestApp = async (variables = {}) => {
  const environment = await createTestEnvironment();
  const verdictsByToken = new Map();
  const storeVerifier = {
    verifyPurchase: async purchase => {
      const verdict = verdictsByToken.get(purchase.purchaseToken);
      if (verdict instanceof Error) {
        throw verdict;
      }
      return {
        ...(await fakeStoreVerifier.verifyPurchase(purchase)),
        ...verdict,
      };
    },
  };
  const settings = readSettings({
    ...environment.variables,
    LOG_LEVEL: 'silent',
    ...variables,
  });
  const apps = [];

  /** Another instance on the same database, as a second process would be. */
  const addInstance = async () => {
    const app = await createServer({settings, storeVerifier});
    apps.push(app);
    return app;
  };

  /** `verdict` overrides fields of a "dev-" purchase. An Error is an outage. */
  const setVerdict = (purchaseToken, verdict) => {
    verdictsByToken.set(purchaseToken, verdict);
  };

  /** Like setVerdict, and makes the server ask the store on its next request. */
  const setPurchase = async (purchaseToken, verdict) => {
    setVerdict(purchaseToken, verdict);
    await environment.query(
      'UPDATE subscriptions SET next_check_at = now() WHERE purchase_token = $1',
      [purchaseToken],
    );
  };

  const stop = async () => {
    await Promise.all(apps.map(app => app.close()));
    await environment.stop();
  };

  return {
    ...environment,
    app: await addInstance(),
    storeVerifier,
    addInstance,
    setVerdict,
    setPurchase,
    stop,
  };
};
