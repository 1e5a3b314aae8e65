import {FORMAT_NAME, FORMAT_VERSION, LIST_NAMES} from './backupFormat';
import {createListValidator} from './createListValidator';

// An ASCII file survives an editor or mail program that changes its code page.
const stringifyAsAscii = record =>
  JSON.stringify(record).replace(
    /[\u0080-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const formatHeader = ({savedAt, utcOffsetMinutes}) =>
  `{"format":"${FORMAT_NAME}","version":${FORMAT_VERSION},` +
  `"savedAt":${savedAt},"utcOffsetMinutes":${utcOffsetMinutes}`;

/**
 * Passes the file's text to `appendText` in chunks, one record a line. A record
 * for which restore would refuse the whole file is skipped.
 * Resolves to `{byteCount, skippedCount}`.
 */
export const serializeBackup = async (backup, {appendText, onProgress}) => {
  const validateList = createListValidator(backup, onProgress);
  let byteCount = 0;
  let skippedCount = 0;
  const writeText = text => {
    byteCount += text.length;
    return appendText(text);
  };

  const writeList = async listName => {
    let separator = '\n';
    await writeText(`,\n"${listName}":[`);
    await validateList(listName, async results => {
      const records = results.flatMap(({record}) => record ?? []);
      skippedCount += results.length - records.length;
      if (records.length > 0) {
        await writeText(separator + records.map(stringifyAsAscii).join(',\n'));
        separator = ',\n';
      }
    });
    await writeText('\n]');
  };

  await writeText(formatHeader(backup));
  for (const listName of LIST_NAMES) {
    await writeList(listName);
  }
  await writeText('}\n');
  return {byteCount, skippedCount};
};
