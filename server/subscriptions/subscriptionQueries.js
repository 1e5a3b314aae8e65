import {ApiError} from '../http/errors.js';

const BINDING_CONSTRAINTS = [
  'one_account_per_purchase',
  'one_account_per_token',
];
const RETRY_INTERVAL_MS = 60_000;
// A refund ends a subscription before its expiry, and only the store knows.
const RECHECK_INTERVAL_MS = 24 * 3_600_000;

const getRetryDate = () => new Date(Date.now() + RETRY_INTERVAL_MS);

const getNextCheckDate = expiresAt =>
  new Date(Math.min(expiresAt, Date.now() + RECHECK_INTERVAL_MS));

export const findSubscription = async (database, userId) => {
  const {rows} = await database.query(
    `SELECT is_active AS "isActive", expires_at AS "expiresAt"
     FROM subscriptions WHERE user_id = $1`,
    [userId],
  );
  return rows[0] ?? null;
};

export const findPurchaseDueForCheck = async (database, userId) => {
  const {rows} = await database.query(
    `SELECT platform, purchase_token AS "purchaseToken"
     FROM subscriptions WHERE user_id = $1 AND next_check_at <= now()`,
    [userId],
  );
  return rows[0] ?? null;
};

export const postponeCheck = (database, userId) =>
  database.query(
    'UPDATE subscriptions SET next_check_at = $2 WHERE user_id = $1',
    [userId, getRetryDate()],
  );

/** Changes nothing if the account's stored purchase is a different one. */
export const markActive = (database, {userId, purchase, expiresAt}) =>
  database.query(
    `UPDATE subscriptions
     SET is_active = true, expires_at = $3, next_check_at = $4
     WHERE user_id = $1 AND purchase_token = $2`,
    [
      userId,
      purchase.purchaseToken,
      new Date(expiresAt),
      getNextCheckDate(expiresAt),
    ],
  );

/** Changes nothing if the account's stored purchase is a different one. */
export const markInactive = (database, {userId, purchase}) =>
  database.query(
    `UPDATE subscriptions
     SET is_active = false, expires_at = least(expires_at, now()),
       next_check_at = $3
     WHERE user_id = $1 AND purchase_token = $2`,
    [userId, purchase.purchaseToken, getRetryDate()],
  );

export const bindPurchase = async (database, {userId, purchase, verdict}) => {
  try {
    await database.query(
      `INSERT INTO subscriptions (user_id, platform, purchase_id,
         purchase_token, is_active, expires_at, next_check_at)
       VALUES ($1, $2, $3, $4, true, $5, $6)
       ON CONFLICT (user_id) DO UPDATE
       SET platform = $2, purchase_id = $3, purchase_token = $4,
         is_active = true, expires_at = $5, next_check_at = $6`,
      [
        userId,
        purchase.platform,
        verdict.purchaseId,
        purchase.purchaseToken,
        new Date(verdict.expiresAt),
        getNextCheckDate(verdict.expiresAt),
      ],
    );
  } catch (error) {
    if (BINDING_CONSTRAINTS.includes(error.constraint)) {
      throw new ApiError(
        'PURCHASE_IN_USE',
        'The purchase is bound to another account',
      );
    }
    throw error;
  }
};
