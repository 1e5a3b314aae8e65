import {parseRecord} from '@pawtally/records';

const RECORD_TYPES = {cats: 'cat', visits: 'visit', weights: 'weight'};

/** One household's records, ordered by revision. */
export const createFakeRecordLog = () => {
  // rows[revision - 1] is null once a later revision replaces its record, so a
  // read starts at its cursor and never scans the history before it.
  const rows = [];
  const rowIndexes = new Map();

  const findRow = (collection, id) =>
    rows[rowIndexes.get(`${collection}/${id}`)];

  const appendRecord = (collection, record) => {
    const key = `${collection}/${record.id}`;
    if (rowIndexes.has(key)) {
      rows[rowIndexes.get(key)] = null;
    }
    rowIndexes.set(key, rows.length);
    rows.push({collection, record, revision: rows.length + 1});
  };

  /** Returns the stored row if it wins against `record` and differs from it. */
  const mergeRecord = (collection, record, userId) => {
    const row = findRow(collection, record.id);
    const authorId = row ? row.record.authorId : userId;
    const upload = collection === 'cats' ? record : {...record, authorId};
    if (!row || upload.updatedAt > row.record.updatedAt) {
      appendRecord(collection, upload);
      return null;
    }
    return JSON.stringify(upload) === JSON.stringify(row.record) ? null : row;
  };

  const writeChanges = (changes, userId) => {
    const rejectedRecords = [];
    const conflictRows = [];
    for (const [collection, recordType] of Object.entries(RECORD_TYPES)) {
      for (const value of changes[collection] ?? []) {
        const {record, error} = parseRecord(recordType, value);
        if (error) {
          rejectedRecords.push({id: value?.id ?? null, message: error.message});
        } else {
          conflictRows.push(mergeRecord(collection, record, userId));
        }
      }
    }
    return {rejectedRecords, conflictRows: conflictRows.filter(Boolean)};
  };

  return {
    getRevision: () => rows.length,

    sync: ({cursor, changes, userId, pageSize}) => {
      const {rejectedRecords, conflictRows} = writeChanges(changes, userId);
      const nextCursor = Math.min(cursor + pageSize, rows.length);
      const responseRows = [
        // No later page would bring these to the phone.
        ...conflictRows.filter(row => row.revision <= cursor),
        ...rows.slice(cursor, nextCursor).filter(Boolean),
      ];
      const responseChanges = {cats: [], visits: [], weights: []};
      for (const {collection, record} of responseRows) {
        responseChanges[collection].push(record);
      }
      return {
        cursor: nextCursor,
        latestCursor: rows.length,
        hasMore: nextCursor < rows.length,
        changes: responseChanges,
        rejectedRecords,
      };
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
