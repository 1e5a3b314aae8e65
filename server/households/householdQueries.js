import {generateInviteCode, isInviteCode} from './inviteCode.js';

/** Returns the household of `userId` as the API sends it, or null. */
export const findHousehold = async (database, userId) => {
  const {rows} = await database.query(
    `SELECT households.id, owner_id, invite_code, subscriptions.expires_at,
       members.user_id, users.email, members.joined_at
     FROM household_members AS caller
     JOIN households ON households.id = caller.household_id
     JOIN subscriptions ON subscriptions.user_id = households.owner_id
     JOIN household_members AS members ON members.household_id = households.id
     JOIN users ON users.id = members.user_id
     WHERE caller.user_id = $1
     ORDER BY members.joined_at`,
    [userId],
  );
  if (rows.length === 0) {
    return null;
  }
  return {
    id: rows[0].id,
    ownerId: rows[0].owner_id,
    inviteCode: rows[0].invite_code,
    subscriptionExpiresAt: rows[0].expires_at.getTime(),
    members: rows.map(row => ({
      userId: row.user_id,
      email: row.email,
      joinedAt: row.joined_at.getTime(),
    })),
  };
};

/** Returns the new household's id. */
export const insertHousehold = async (transaction, ownerId) => {
  const {rows} = await transaction.query(
    `INSERT INTO households (owner_id, invite_code) VALUES ($1, $2)
     ON CONFLICT (invite_code) DO NOTHING
     RETURNING id`,
    [ownerId, generateInviteCode()],
  );
  return rows[0]?.id ?? insertHousehold(transaction, ownerId);
};

/** Returns the id of the locked household, or null. */
export const lockHouseholdByInviteCode = async (transaction, inviteCode) => {
  if (!isInviteCode(inviteCode)) {
    return null;
  }
  const {rows} = await transaction.query(
    'SELECT id FROM households WHERE invite_code = $1 FOR UPDATE',
    [inviteCode],
  );
  return rows[0]?.id ?? null;
};

export const lockHousehold = (transaction, householdId) =>
  transaction.query('SELECT FROM households WHERE id = $1 FOR UPDATE', [
    householdId,
  ]);

export const replaceInviteCode = (transaction, householdId) =>
  transaction.query('UPDATE households SET invite_code = $2 WHERE id = $1', [
    householdId,
    generateInviteCode(),
  ]);

export const deleteHousehold = (database, householdId) =>
  database.query('DELETE FROM households WHERE id = $1', [householdId]);

export const countMembers = async (transaction, householdId) => {
  const {rows} = await transaction.query(
    'SELECT count(*) FROM household_members WHERE household_id = $1',
    [householdId],
  );
  return rows[0].count;
};

export const insertMember = (transaction, {householdId, userId}) =>
  transaction.query(
    'INSERT INTO household_members (household_id, user_id) VALUES ($1, $2)',
    [householdId, userId],
  );

/** Returns whether `userId` was a member. */
export const deleteMember = async (transaction, {householdId, userId}) => {
  const {rowCount} = await transaction.query(
    'DELETE FROM household_members WHERE household_id = $1 AND user_id = $2',
    [householdId, userId],
  );
  return rowCount > 0;
};
