import {ApiError} from '../http/errors.js';
import {hashText} from './hashText.js';

/** Counts in PostgreSQL, so that a limit holds across server processes. */
export const createRateLimiter = ({database, name, maxPerHour}) => {
  const hashKey = key => hashText(`${name}:${key}`);

  const consumeQuota = async key => {
    const keyHash = hashKey(key);
    await database.query(
      'DELETE FROM rate_limits WHERE key_hash = $1 AND expires_at <= now()',
      [keyHash],
    );
    const {rowCount} = await database.query(
      `INSERT INTO rate_limits (key_hash, request_count, expires_at)
       VALUES ($1, 1, now() + interval '1 hour')
       ON CONFLICT (key_hash) DO UPDATE
       SET request_count = rate_limits.request_count + 1
       WHERE rate_limits.request_count < $2`,
      [keyHash, maxPerHour],
    );
    if (rowCount === 0) {
      throw new ApiError(
        'RATE_LIMITED',
        `The limit of ${maxPerHour} ${name} in an hour is reached`,
      );
    }
  };

  const refundQuota = key =>
    database.query(
      `UPDATE rate_limits SET request_count = request_count - 1
       WHERE key_hash = $1 AND request_count > 0`,
      [hashKey(key)],
    );

  return {consumeQuota, refundQuota};
};
