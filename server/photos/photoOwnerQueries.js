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

/** Marks the photos that only `userId` owns, and returns their ids. */
export const markPhotosErased = async (transaction, userId) => {
  const {rows} = await transaction.query(
    `INSERT INTO erased_photos (photo_id)
     SELECT photo_id FROM photo_owners AS own
     WHERE user_id = $1 AND NOT EXISTS (
       SELECT FROM photo_owners WHERE photo_id = own.photo_id AND user_id <> $1
     )
     ON CONFLICT DO NOTHING
     RETURNING photo_id`,
    [userId],
  );
  return rows.map(row => row.photo_id);
};

export const findErasedPhotos = async (database, photoIds) => {
  const {rows} = await database.query(
    'SELECT photo_id FROM erased_photos WHERE photo_id = ANY ($1)',
    [photoIds],
  );
  return new Set(rows.map(row => row.photo_id));
};
