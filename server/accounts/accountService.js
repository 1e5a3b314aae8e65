import {
  findExclusivePhotos,
  markPhotosErased,
} from '../photos/photoOwnerQueries.js';
import {runAccountTransaction} from './runAccountTransaction.js';

// Includes households that the account has left.
const lockAffectedHouseholds = async (transaction, {userId, photoIds}) => {
  const {rows} = await transaction.query(
    `SELECT id, owner_id AS "ownerId" FROM households
     WHERE id IN (
       SELECT household_id FROM household_members WHERE user_id = $1
       UNION SELECT household_id FROM records WHERE author_id = $1
       UNION SELECT household_id FROM records WHERE photo_id = ANY ($2)
     )
     ORDER BY id FOR UPDATE`,
    [userId, photoIds],
  );
  return rows;
};

// A new revision sends each record to every phone, where it wins the tie.
// Raising updated_at instead could override an edit queued on a phone.
const anonymizeRecords = (transaction, {householdId, userId, photoIds}) =>
  transaction.query(
    `WITH affected AS (
       SELECT id, type, row_number() OVER (ORDER BY revision) AS ordinal
       FROM records
       WHERE household_id = $1 AND (author_id = $2 OR photo_id = ANY ($3))
     ), anonymized AS (
       UPDATE records SET
         author_id = nullif(author_id, $2),
         photo_id = CASE WHEN photo_id = ANY ($3) THEN NULL ELSE photo_id END,
         revision = (SELECT revision FROM households WHERE id = $1) + ordinal
       FROM affected
       WHERE (records.id, records.type, household_id)
         = (affected.id, affected.type, $1)
     )
     UPDATE households SET revision = revision + (SELECT count(*) FROM affected)
     WHERE id = $1`,
    [householdId, userId, photoIds],
  );

export const createAccountService = ({database, photoStore, logger}) => {
  const deleteAccount = async userId => {
    await runAccountTransaction(database, userId, async transaction => {
      const photoIds = await findExclusivePhotos(transaction, userId);
      const households = await lockAffectedHouseholds(transaction, {
        userId,
        photoIds,
      });
      for (const {id: householdId, ownerId} of households) {
        if (ownerId !== userId) {
          await markPhotosErased(transaction, {householdId, photoIds});
          await anonymizeRecords(transaction, {householdId, userId, photoIds});
        }
      }
      // Cascades to its sessions, subscription, membership and own household.
      await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
    });
    // The account and its photo key are gone, so the request has succeeded.
    await photoStore.deleteAllPhotos(userId).catch(({code}) => {
      logger.error({userId, code}, 'A photo directory was not removed');
    });
  };

  /** Returns whether `email` had an account. */
  const deleteAccountByEmail = async email => {
    const {rows} = await database.query(
      'SELECT id FROM users WHERE email = $1',
      [email],
    );
    if (rows.length === 0) {
      return false;
    }
    await deleteAccount(rows[0].id);
    return true;
  };

  return {deleteAccount, deleteAccountByEmail};
};
