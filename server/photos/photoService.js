import {runAccountTransaction} from '../accounts/runAccountTransaction.js';
import {ApiError} from '../http/errors.js';
import {claimUploadedPhoto} from './photoOwnerQueries.js';

const findWrappedKey = async (database, userId) => {
  const {rows} = await database.query(
    'SELECT wrapped_photo_key FROM users WHERE id = $1',
    [userId],
  );
  return rows[0]?.wrapped_photo_key ?? null;
};

export const createPhotoService = ({database, photoStore, subscriptions}) => {
  const savePhoto = async (caller, photoId, jpeg) => {
    const {userId} = caller;
    const isPaid =
      (await subscriptions.isInPaidHousehold(caller)) ||
      (await subscriptions.isSubscriber(userId));
    if (!isPaid) {
      throw new ApiError(
        'SUBSCRIPTION_REQUIRED',
        'Photo backup requires an active subscription',
      );
    }
    // Committed on its own, so that no file is written with a key that is lost.
    await database.query(
      `UPDATE users SET wrapped_photo_key = $2
       WHERE id = $1 AND wrapped_photo_key IS NULL`,
      [userId, photoStore.generateWrappedKey(userId)],
    );
    await runAccountTransaction(database, userId, async transaction => {
      const wrappedKey = await findWrappedKey(transaction, userId);
      await claimUploadedPhoto(transaction, {userId, photoId});
      await photoStore.writePhoto({userId, photoId, wrappedKey}, jpeg);
    });
  };

  const getPhoto = async (userId, photoId) => {
    const wrappedKey = await findWrappedKey(database, userId);
    const jpeg =
      wrappedKey && (await photoStore.readPhoto({userId, photoId, wrappedKey}));
    if (jpeg === null) {
      throw new ApiError(
        'PHOTO_NOT_FOUND',
        `The account has no photo ${photoId}`,
      );
    }
    return jpeg;
  };

  const deletePhoto = (userId, photoId) =>
    photoStore.deletePhoto({userId, photoId});

  return {savePhoto, getPhoto, deletePhoto};
};
