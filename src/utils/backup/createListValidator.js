import {parseRecord} from '@pawtally/records';
import {processInBatches} from '../processInBatches';
import {RECORD_TYPES} from './backupFormat';

const BATCH_SIZE = 1000;

const createRecordValidator = () => {
  const recordTypesById = new Map();

  return (recordType, value) => {
    const {record, error} = parseRecord(recordType, value);
    if (error) {
      const code = error.field === null ? 'INVALID_RECORD' : 'INVALID_FIELD';
      return {error: {...error, code}};
    }
    if (recordTypesById.has(record.id)) {
      const message = `${recordType}.id must be unique, received ${record.id}`;
      return {error: {code: 'DUPLICATE_ID', message}};
    }
    if (record.catId && recordTypesById.get(record.catId) !== 'cat') {
      const message = `${recordType}.catId must be in cats, received ${record.catId}`;
      return {error: {code: 'CAT_NOT_FOUND', message}};
    }
    recordTypesById.set(record.id, recordType);
    return {record};
  };
};

/**
 * The check that writing and reading a backup share. Returns
 * `validateList(listName, handleResults)`, which awaits `handleResults` with each
 * batch of `{record}` or `{error}`. `onProgress` covers all three `lists`.
 */
export const createListValidator = (lists, onProgress) => {
  const validateRecord = createRecordValidator();
  const totalCount =
    lists.cats.length + lists.visits.length + lists.weights.length;
  let processedCount = 0;
  const batchOptions = {
    batchSize: BATCH_SIZE,
    onProgress: () => onProgress(processedCount / Math.max(totalCount, 1)),
  };

  return (listName, handleResults) =>
    processInBatches(lists[listName], batchOptions, values => {
      processedCount += values.length;
      return handleResults(
        values.map(value => validateRecord(RECORD_TYPES[listName], value)),
      );
    });
};
