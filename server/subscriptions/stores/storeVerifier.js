import {createAppStoreVerifier} from './appStoreVerifier.js';
import {createStoreError} from './createStoreError.js';
import {createGooglePlayVerifier} from './googlePlayVerifier.js';
import {readAppStoreSettings, readGooglePlaySettings} from './storeSettings.js';
import {INACTIVE_VERDICT} from './verdicts.js';

// The app abandons its own request after 15 s.
const DEFAULT_TIMEOUT_MS = 8000;

const rejectAfterTimeout = (promise, timeoutMs, message) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(createStoreError(message, 'TIMEOUT')),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });

export const createStoreVerifier = (
  environment,
  {fetch = globalThis.fetch, timeoutMs = DEFAULT_TIMEOUT_MS} = {},
) => {
  // Closes a stalled connection. It does not bound a whole verification, which
  // can take several requests.
  const fetchWithTimeout = (url, options) =>
    fetch(url, {...options, signal: AbortSignal.timeout(timeoutMs)});

  const appStoreSettings = readAppStoreSettings(environment);
  const googlePlaySettings = readGooglePlaySettings(environment);
  const verifiers = new Map();
  if (appStoreSettings) {
    verifiers.set(
      'ios',
      createAppStoreVerifier(appStoreSettings, fetchWithTimeout),
    );
  }
  if (googlePlaySettings) {
    verifiers.set(
      'android',
      createGooglePlayVerifier(googlePlaySettings, fetchWithTimeout),
    );
  }

  /**
   * Resolves the subscription's current state: `{isActive: false}` or
   * `{isActive: true, purchaseId, plan, expiresAt, autoRenew}`. Rejects when
   * the store gives no verdict.
   */
  const verifyPurchase = async ({platform, purchaseToken}) => {
    if (!verifiers.has(platform)) {
      return INACTIVE_VERDICT;
    }
    const verdict = await rejectAfterTimeout(
      verifiers.get(platform).verifyToken(purchaseToken),
      timeoutMs,
      `The ${platform} store exceeded the timeout of ${timeoutMs} ms`,
    );
    // A contradictory response must neither grant nor end a subscription.
    const hasFutureExpiry = verdict.expiresAt > Date.now();
    if (verdict.isActive && !hasFutureExpiry) {
      throw createStoreError(
        `An active ${platform} subscription must expire in the future, received expiresAt ${verdict.expiresAt}`,
        'INVALID_EXPIRY',
      );
    }
    return verdict;
  };

  return {verifyPurchase};
};
