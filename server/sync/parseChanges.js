import {parseRecord} from '@pawtally/records';
import {ApiError} from '../http/errors.js';

const MAX_RECORD_COUNT = 1000;
const TYPE_BY_COLLECTION = {cats: 'cat', visits: 'visit', weights: 'weight'};

/**
 * Splits a request's changes into `uploads`, one `{type, record}` for each
 * valid record, and `rejectedRecords`. Of two versions of a record, the one
 * that would win in separate requests is kept.
 */
export const parseChanges = changes => {
  const recordCount =
    changes.cats.length + changes.visits.length + changes.weights.length;
  if (recordCount > MAX_RECORD_COUNT) {
    throw new ApiError(
      'PAYLOAD_TOO_LARGE',
      `body.changes must have at most ${MAX_RECORD_COUNT} records, received ${recordCount}`,
    );
  }

  const uploadsByKey = new Map();
  const rejectedRecords = [];
  for (const [collection, type] of Object.entries(TYPE_BY_COLLECTION)) {
    for (const value of changes[collection]) {
      const {record, error} = parseRecord(type, value);
      if (error) {
        const id = typeof value?.id === 'string' ? value.id : null;
        rejectedRecords.push({id, message: error.message});
        continue;
      }
      const key = `${type}:${record.id}`;
      const previous = uploadsByKey.get(key);
      if (!previous || record.updatedAt > previous.record.updatedAt) {
        uploadsByKey.set(key, {type, record});
      }
    }
  }
  return {uploads: [...uploadsByKey.values()], rejectedRecords};
};
