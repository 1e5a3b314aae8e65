import {runAccountTransaction} from '../accounts/runAccountTransaction.js';
import {createHouseholdNotFoundError} from '../households/householdService.js';
import {ApiError} from '../http/errors.js';
import {claimNewPhotos, findErasedPhotos} from '../photos/photoOwnerQueries.js';
import {parseChanges} from './parseChanges.js';
import {serializeSyncResponse} from './serializeSyncResponse.js';
import {
  findGapEnd,
  readConflicts,
  readPage,
  writeRecords,
} from './syncQueries.js';

// About 300 kB, which a slow mobile link carries within the app's 15 s timeout.
const REVISIONS_PER_PAGE = 1000;

const authorizeSync = (caller, {householdId, cursor}) => {
  if (
    caller.householdId === null ||
    (householdId !== null && householdId !== caller.householdId)
  ) {
    throw createHouseholdNotFoundError();
  }
  if (!caller.isPaid) {
    throw new ApiError(
      'SUBSCRIPTION_REQUIRED',
      "The household owner's subscription has lapsed",
    );
  }
  const predatesRestore = cursor > 0 && cursor < caller.baseRevision;
  if (cursor > caller.revision || predatesRestore) {
    throw new ApiError(
      'CURSOR_AHEAD',
      `body.cursor ${cursor} is not in this household's history; start from 0`,
    );
  }
};

export const createSyncService = ({database}) => {
  /** Records who owns each new photo, and removes references to erased ones. */
  const resolvePhotos = async ({householdId, userId}, uploads) => {
    const photoIds = uploads.flatMap(({record}) => record.photoId ?? []);
    if (photoIds.length === 0) {
      return uploads;
    }
    await runAccountTransaction(database, userId, transaction =>
      claimNewPhotos(transaction, {userId, photoIds}),
    );
    const erasedIds = await findErasedPhotos(database, {householdId, photoIds});
    return uploads.map(({type, record}) => ({
      type,
      record: erasedIds.has(record.photoId)
        ? {...record, photoId: null}
        : record,
    }));
  };

  /** Returns the stored records that the phone must take instead of its own. */
  const pushRecords = async ({householdId, userId}, cursor, sentUploads) => {
    if (sentUploads.length === 0) {
      return [];
    }
    const uploads = await resolvePhotos({householdId, userId}, sentUploads);
    const writtenCount = await writeRecords(database, {
      householdId,
      userId,
      uploads,
    });
    if (writtenCount === null) {
      throw createHouseholdNotFoundError();
    }
    return writtenCount === uploads.length
      ? []
      : readConflicts(database, {householdId, cursor, uploads});
  };

  const pullRecords = async ({householdId, userId}, afterRevision) => {
    const lastRevision = afterRevision + REVISIONS_PER_PAGE;
    const page = await readPage(database, {
      householdId,
      userId,
      afterRevision,
      lastRevision,
    });
    if (page === null) {
      throw createHouseholdNotFoundError();
    }
    const {revision, ...jsonByType} = page;
    const isEmpty = Object.values(jsonByType).every(json => json === null);
    // A changed record leaves its old revision unused, so gaps can be long.
    if (isEmpty && lastRevision < revision) {
      const gapEnd = await findGapEnd(database, {
        householdId,
        afterRevision: lastRevision,
      });
      return pullRecords({householdId, userId}, gapEnd);
    }
    return {
      cursor: Math.min(lastRevision, revision),
      latestCursor: revision,
      jsonByType,
    };
  };

  /** Returns the response body as JSON text. */
  const syncRecords = async (caller, {householdId, cursor, changes}) => {
    authorizeSync(caller, {householdId, cursor});
    const {uploads, rejectedRecords} = parseChanges(changes);
    if (uploads.length === 0 && cursor === caller.revision) {
      return serializeSyncResponse({
        cursor,
        latestCursor: cursor,
        rejectedRecords,
      });
    }
    const conflicts = await pushRecords(caller, cursor, uploads);
    const page = await pullRecords(caller, cursor);
    return serializeSyncResponse({...page, conflicts, rejectedRecords});
  };

  return {syncRecords};
};
