import {randomBytes} from 'node:crypto';
import {ApiError} from '../http/errors.js';
import {createCallerLoader} from './callerLoader.js';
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
  const callerLoader = createCallerLoader(database);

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

  const authenticateCaller = async accessToken => {
    const caller = await callerLoader.load(hashText(accessToken));
    if (caller === null) {
      throw new ApiError('UNAUTHORIZED', 'accessToken is unknown or expired');
    }
    return caller;
  };

  return {
    createSession,
    authenticateCaller,
    refreshSession: refreshToken => issueTokens(database, refreshToken),
    deleteSession: sessionId =>
      database.query('DELETE FROM sessions WHERE id = $1', [sessionId]),
  };
};
