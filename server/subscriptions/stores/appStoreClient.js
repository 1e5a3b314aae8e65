import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
} from '@apple/app-store-server-library';
import {createStoreError} from './createStoreError.js';

const API_ORIGINS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

const UNKNOWN_PURCHASE_ERRORS = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

const getErrorCode = error =>
  error instanceof APIException
    ? ['HTTP', error.httpStatusCode, error.apiError].filter(Boolean).join('_')
    : (error.cause?.code ?? error.name);

export const createAppStoreClient = (settings, storeEnvironment, fetch) => {
  // The library's own request has no timeout and cannot be aborted.
  class ApiClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, query, method, body, headers) {
      const url = `${API_ORIGINS[storeEnvironment]}${path}?${query}`;
      return fetch(url, {method, body, headers});
    }
  }
  const apiClient = new ApiClient(
    settings.signingKey,
    settings.keyId,
    settings.issuerId,
    settings.bundleId,
    storeEnvironment,
  );

  /** Resolves undefined when the App Store has no such subscription. */
  const fetchSubscription = async originalTransactionId => {
    try {
      const {data: groups} = await apiClient.getAllSubscriptionStatuses(
        originalTransactionId,
      );
      // The response lists every subscription of the customer in this app.
      return groups
        .flatMap(group => group.lastTransactions)
        .find(item => item.originalTransactionId === originalTransactionId);
    } catch (error) {
      if (UNKNOWN_PURCHASE_ERRORS.includes(error.apiError)) {
        return undefined;
      }
      throw createStoreError('App Store request failed', getErrorCode(error));
    }
  };

  return {fetchSubscription};
};
