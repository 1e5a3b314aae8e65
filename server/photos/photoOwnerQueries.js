export const claimUploadedPhoto = (transaction, {userId, photoId}) =>
  transaction.query(
    `INSERT INTO photo_owners (user_id, photo_id) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [userId, photoId],
  );

/** Editing or moving another member's entry does not claim its photo. */
export const claimNewPhotos = (transaction, {userId, photoIds}) =>
  transaction.query(
    `INSERT INTO photo_owners (user_id, photo_id)
     SELECT $1, id FROM unnest($2::uuid[]) AS id
     WHERE NOT EXISTS (SELECT FROM photo_owners WHERE photo_id = id)
     ON CONFLICT DO NOTHING`,
    [userId, photoIds],
  );

/** Returns the ids of the photos that only `userId` owns. */
export const findExclusivePhotos = async (transaction, userId) => {
  const {rows} = await transaction.query(
    `SELECT photo_id FROM photo_owners AS own
     WHERE user_id = $1 AND NOT EXISTS (
       SELECT FROM photo_owners WHERE photo_id = own.photo_id AND user_id <> $1
     )`,
    [userId],
  );
  return rows.map(row => row.photo_id);
};

export const markPhotosErased = (transaction, {householdId, photoIds}) =>
  transaction.query(
    `INSERT INTO erased_photos (household_id, photo_id)
     SELECT $1, unnest($2::uuid[])
     ON CONFLICT DO NOTHING`,
    [householdId, photoIds],
  );

export const findErasedPhotos = async (database, {householdId, photoIds}) => {
  const {rows} = await database.query(
    `SELECT photo_id FROM erased_photos
     WHERE household_id = $1 AND photo_id = ANY ($2)`,
    [householdId, photoIds],
  );
  return new Set(rows.map(row => row.photo_id));
};
