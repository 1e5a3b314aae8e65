import {
  FORMAT_NAME,
  FORMAT_VERSION,
  LIST_NAMES,
  RECORD_TYPES,
} from './backupFormat';
import {createListValidator} from './createListValidator';

const FORMAT_MARKER = `"${FORMAT_NAME}"`;
// What reading as UTF-8 makes of UTF-16, and of an accent in an 8-bit encoding.
const UTF16_FORMAT_MARKER = [...FORMAT_MARKER].join('\0');
const REPLACEMENT_CHARACTER = '\ufffd';

const ENVELOPE_PREDICATES = {
  version: version => version === FORMAT_VERSION,
  savedAt: Number.isInteger,
  utcOffsetMinutes: Number.isInteger,
  cats: Array.isArray,
  visits: Array.isArray,
  weights: Array.isArray,
};

const createError = ({message, ...fields}) =>
  Object.assign(new Error(message), fields);

const parseJson = text => {
  if (text === '') {
    throw createError({code: 'FILE_EMPTY', message: 'text must not be empty'});
  }
  const hasMarker = text.includes(FORMAT_MARKER);
  if (text.includes(hasMarker ? REPLACEMENT_CHARACTER : UTF16_FORMAT_MARKER)) {
    throw createError({code: 'BACKUP_NOT_UTF8', message: 'file must be UTF-8'});
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createError({
      code: hasMarker ? 'BACKUP_DAMAGED' : 'NOT_A_BACKUP',
      message: `text must be JSON: ${error.message}`,
    });
  }
};

const assertEnvelope = envelope => {
  if (envelope?.format !== FORMAT_NAME) {
    throw createError({
      code: 'NOT_A_BACKUP',
      message: `format must be ${FORMAT_MARKER}`,
    });
  }
  const {version} = envelope;
  if (Number.isInteger(version) && version > FORMAT_VERSION) {
    throw createError({
      code: 'BACKUP_TOO_NEW',
      message: `version must be at most ${FORMAT_VERSION}, received ${version}`,
    });
  }
  for (const [field, isValid] of Object.entries(ENVELOPE_PREDICATES)) {
    if (!isValid(envelope[field])) {
      const message = `backup.${field} is missing or invalid`;
      throw createError({code: 'INVALID_ENVELOPE', field, message});
    }
  }
};

/**
 * Resolves to `{savedAt, utcOffsetMinutes, cats, visits, weights}` once every
 * record is valid. Rejects with an Error that has a `code` and, for a record,
 * its `recordType`, `index`, `field` and `catName`.
 */
export const parseBackup = async (text, onProgress) => {
  // trim() also removes a byte order mark.
  const envelope = parseJson(text.trim());
  assertEnvelope(envelope);

  const {savedAt, utcOffsetMinutes} = envelope;
  const backup = {savedAt, utcOffsetMinutes, cats: [], visits: [], weights: []};
  const addResult = (listName, {record, error}) => {
    if (error) {
      const index = backup[listName].length;
      const catId = envelope[listName][index]?.catId;
      throw createError({
        ...error,
        recordType: RECORD_TYPES[listName],
        index,
        catName: backup.cats.find(cat => cat.id === catId)?.name,
      });
    }
    backup[listName].push(record);
  };

  const validateList = createListValidator(envelope, onProgress);
  for (const listName of LIST_NAMES) {
    await validateList(listName, results =>
      results.forEach(result => addResult(listName, result)),
    );
  }
  return backup;
};
