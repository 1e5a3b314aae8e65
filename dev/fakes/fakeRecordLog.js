import {parseRecord} from '@pawtally/records';

const RECORD_TYPES = {cats: 'cat', visits: 'visit', weights: 'weight'};

/** One household's records, ordered by revision. */
export const createFakeRecordLog = () => {
  // rows[revision - 1] is null once a later revision replaces its record, so a
  // read starts at its cursor and never scans the history before it.
  const rows = [];
  const rowIndexes = new Map();

  const findRecord = (collection, id) =>
    rows[rowIndexes.get(`${collection}/${id}`)]?.record;

  const appendRecord = (collection, record) => {
    const key = `${collection}/${record.id}`;
    if (rowIndexes.has(key)) {
      rows[rowIndexes.get(key)] = null;
    }
    rowIndexes.set(key, rows.length);
    rows.push({collection, record});
  };

  const mergeRecord = (collection, record, userId) => {
    const stored = findRecord(collection, record.id);
    if (stored && stored.updatedAt >= record.updatedAt) {
      return;
    }
    const authorId = stored ? stored.authorId : userId;
    appendRecord(
      collection,
      collection === 'cats' ? record : {...record, authorId},
    );
  };

  return {
    getRevision: () => rows.length,

    /** Stores the valid records of `changes`, and returns the rejected ones. */
    writeChanges: (changes, userId) => {
      const rejectedRecords = [];
      for (const [collection, recordType] of Object.entries(RECORD_TYPES)) {
        for (const value of changes[collection] ?? []) {
          const {record, error} = parseRecord(recordType, value);
          if (error) {
            rejectedRecords.push({
              id: value?.id ?? null,
              message: error.message,
            });
          } else {
            mergeRecord(collection, record, userId);
          }
        }
      }
      return rejectedRecords;
    },

    readPage: (startCursor, pageSize) => {
      const changes = {cats: [], visits: [], weights: []};
      let cursor = startCursor;
      let recordCount = 0;
      while (cursor < rows.length && recordCount < pageSize) {
        const row = rows[cursor];
        cursor += 1;
        if (row !== null) {
          changes[row.collection].push(row.record);
          recordCount += 1;
        }
      }
      const latestCursor = rows.length;
      return {cursor, latestCursor, hasMore: cursor < latestCursor, changes};
    },

    removeAuthor: userId => {
      const authoredRows = rows.filter(row => row?.record.authorId === userId);
      for (const {collection, record} of authoredRows) {
        appendRecord(collection, {
          ...record,
          ...(collection === 'visits' && {photoId: null}),
          authorId: null,
        });
      }
    },
  };
};
