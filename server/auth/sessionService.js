import {randomBytes} from 'node:crypto';
import {ApiError} from '../http/errors.js';
import {hashText} from './hashText.js';

const ACCESS_TOKEN_LIFETIME = '1 hour';
const IDLE_SESSION_LIFETIME = '1 year';

const generateToken = () => randomBytes(32).toString('base64url');

// The refresh token is not rotated and earlier access tokens stay valid, so a
// lost response or parallel refreshes cannot sign the user out.
const issueTokens = async (database, refreshToken) => {
  const accessToken = generateToken();
  const {rowCount} = await database.query(
    `WITH session AS (
       UPDATE sessions SET expires_at = now() + $3
       WHERE refresh_token_hash = $1 AND expires_at > now()
       RETURNING id
     )
     INSERT INTO access_tokens (token_hash, session_id, expires_at)
     SELECT $2, id, now() + $4 FROM session`,
    [
      hashText(refreshToken),
      hashText(accessToken),
      IDLE_SESSION_LIFETIME,
      ACCESS_TOKEN_LIFETIME,
    ],
  );
  if (rowCount === 0) {
    throw new ApiError('UNAUTHORIZED', 'refreshToken is unknown or expired');
  }
  return {accessToken, refreshToken};
};

export const createSessionService = ({database}) => {
  const createSession = email =>
    database.runTransaction(async transaction => {
      const refreshToken = generateToken();
      // DO NOTHING would return no row for an existing account.
      const {rows} = await transaction.query(
        `INSERT INTO users (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET email = $1
         RETURNING id`,
        [email],
      );
      const userId = rows[0].id;
      await transaction.query(
        `INSERT INTO sessions (user_id, refresh_token_hash, expires_at)
         VALUES ($1, $2, now() + $3)`,
        [userId, hashText(refreshToken), IDLE_SESSION_LIFETIME],
      );
      return {userId, ...(await issueTokens(transaction, refreshToken))};
    });

  /**
   * Returns the token's account with its household and that household's
   * subscription, so that a sync with nothing new needs no second query.
   */
  const authenticateCaller = async accessToken => {
    const {rows} = await database.query(
      `SELECT
         sessions.id AS "sessionId",
         sessions.user_id AS "userId",
         households.id AS "householdId",
         households.owner_id AS "ownerId",
         households.base_revision AS "baseRevision",
         households.revision,
         subscriptions.is_active
           AND least(subscriptions.expires_at, next_check_at) > now()
           AS "isOwnerVerifiedPaid"
       FROM access_tokens
       JOIN sessions ON sessions.id = access_tokens.session_id
       LEFT JOIN household_members USING (user_id)
       LEFT JOIN households ON households.id = household_members.household_id
       LEFT JOIN subscriptions ON subscriptions.user_id = households.owner_id
       WHERE token_hash = $1 AND access_tokens.expires_at > now()`,
      [hashText(accessToken)],
    );
    if (rows.length === 0) {
      throw new ApiError('UNAUTHORIZED', 'accessToken is unknown or expired');
    }
    return rows[0];
  };

  return {
    createSession,
    authenticateCaller,
    refreshSession: refreshToken => issueTokens(database, refreshToken),
    deleteSession: sessionId =>
      database.query('DELETE FROM sessions WHERE id = $1', [sessionId]),
  };
};
