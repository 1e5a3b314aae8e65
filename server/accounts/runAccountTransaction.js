import {ApiError} from '../http/errors.js';

/**
 * Runs a transaction that holds the account's row lock, so that it cannot
 * overlap the account's deletion. To avoid deadlocks, every transaction locks
 * the account first, then households, then their members.
 */
export const runAccountTransaction = (database, userId, runQueries) =>
  database.runTransaction(async transaction => {
    const {rowCount} = await transaction.query(
      'SELECT FROM users WHERE id = $1 FOR UPDATE',
      [userId],
    );
    if (rowCount === 0) {
      throw new ApiError('UNAUTHORIZED', 'The account is deleted');
    }
    return runQueries(transaction);
  });
