import {
  AutoRenewStatus,
  Environment,
  InAppOwnershipType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import {createAppStoreClient} from './appStoreClient.js';
import {createStoreError} from './createStoreError.js';
import {INACTIVE_VERDICT, findPlan} from './verdicts.js';

// TestFlight and App Review buy in the sandbox and call the production server.
// Never add XCODE or LOCAL_TESTING: the library skips their signature check.
const STORE_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

// Online checks validate the chain at the current time instead of signedDate,
// so a stored token would fail once Apple's signing certificate expires.
const ENABLE_ONLINE_CHECKS = false;

const ENTITLED_STATUSES = [Status.ACTIVE, Status.BILLING_GRACE_PERIOD];

// Family Sharing gives each relative a separate originalTransactionId, which
// would let one purchase serve several accounts.
const isPurchasedPlan = transaction =>
  transaction.inAppOwnershipType === InAppOwnershipType.PURCHASED &&
  findPlan(transaction.productId) !== undefined;

/** Resolves null unless Apple signed the token for this app and environment. */
const decodeToken = async (dataVerifier, purchaseToken) => {
  try {
    return await dataVerifier.verifyAndDecodeTransaction(purchaseToken);
  } catch (error) {
    if (error instanceof VerificationException) {
      return null;
    }
    throw error;
  }
};

const decodeSubscription = async (dataVerifier, subscription) => {
  const {status, signedTransactionInfo, signedRenewalInfo} = subscription;
  try {
    return {
      status,
      transaction: await dataVerifier.verifyAndDecodeTransaction(
        signedTransactionInfo,
      ),
      renewalInfo:
        await dataVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo),
    };
  } catch (error) {
    throw createStoreError(
      'App Store response failed verification',
      VerificationStatus[error.status],
    );
  }
};

const buildVerdict = ({status, transaction, renewalInfo}) => {
  if (
    !ENTITLED_STATUSES.includes(status) ||
    !isPurchasedPlan(transaction) ||
    transaction.revocationDate !== undefined
  ) {
    return INACTIVE_VERDICT;
  }
  return {
    isActive: true,
    purchaseId: `ios:${transaction.environment}:${transaction.originalTransactionId}`,
    plan: findPlan(transaction.productId),
    expiresAt:
      status === Status.BILLING_GRACE_PERIOD
        ? renewalInfo.gracePeriodExpiresDate
        : transaction.expiresDate,
    autoRenew: renewalInfo.autoRenewStatus === AutoRenewStatus.ON,
  };
};

export const createAppStoreVerifier = (settings, fetch) => {
  const backends = STORE_ENVIRONMENTS.map(storeEnvironment => ({
    client: createAppStoreClient(settings, storeEnvironment, fetch),
    dataVerifier: new SignedDataVerifier(
      settings.rootCertificates,
      ENABLE_ONLINE_CHECKS,
      storeEnvironment,
      settings.bundleId,
      settings.appAppleId,
    ),
  }));

  const verifyToken = async purchaseToken => {
    for (const {client, dataVerifier} of backends) {
      const transaction = await decodeToken(dataVerifier, purchaseToken);
      if (transaction && isPurchasedPlan(transaction)) {
        // The token is a snapshot: it shows no later renewal or refund.
        const subscription = await client.fetchSubscription(
          transaction.originalTransactionId,
        );
        return subscription
          ? buildVerdict(await decodeSubscription(dataVerifier, subscription))
          : INACTIVE_VERDICT;
      }
    }
    return INACTIVE_VERDICT;
  };

  return {verifyToken};
};
