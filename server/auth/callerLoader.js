import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 50;

// It includes the household and its subscription, so that a sync with nothing
// new needs no second query.
const findCallers = async (database, tokenHashes) => {
  const {rows} = await database.query(
    `SELECT
       token_hash AS "tokenHash",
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
     WHERE token_hash = ANY ($1) AND access_tokens.expires_at > now()`,
    [tokenHashes],
  );
  return tokenHashes.map(
    tokenHash => rows.find(row => row.tokenHash.equals(tokenHash)) ?? null,
  );
};

/**
 * `load(tokenHash)` resolves to the token's account, or null. Requests that arrive
 * together share one query. Nothing is cached, so a revoked token fails at once.
 */
export const createCallerLoader = database =>
  new DataLoader(tokenHashes => findCallers(database, tokenHashes), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
