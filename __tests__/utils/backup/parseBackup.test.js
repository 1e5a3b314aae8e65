import {readFileSync} from 'node:fs';
import {describeReadError} from '../../../src/utils/backup/backupMessages';
import {parseBackup} from '../../../src/utils/backup/parseBackup';

const backupText = readFileSync('__tests__/fixtures/backup-v1.json', 'utf8');
const envelope = JSON.parse(backupText);

const parseText = text => parseBackup(text, () => {});

const getErrorMessage = text => parseText(text).catch(describeReadError);

const replaceFields = fields => JSON.stringify({...envelope, ...fields});

// The phone reads every file as UTF-8.
const encodeAs = (text, encoding) =>
  Buffer.from(text, encoding).toString('utf8');

test.each([
  ['a byte order mark', `\ufeff${backupText}`],
  ['Windows line ends', backupText.replaceAll('\n', '\r\n')],
  ['indentation and unescaped accents', JSON.stringify(envelope, null, '\t')],
  ['another key order', JSON.stringify({weights: [], visits: [], ...envelope})],
  ['the Latin-1 encoding', encodeAs(backupText, 'latin1')],
])('a backup saved again with %s reads the same', async (change, text) => {
  expect(await parseText(text)).toEqual(await parseText(backupText));
});

test.each([
  ['an empty file', '\n', 'The file is empty.'],
  ['another app’s JSON', '{"version":1,"cats":[]}', 'not a Pawtally backup'],
  ['JSON null', 'null', 'not a Pawtally backup'],
  ['a PDF', '%PDF-1.3\n%\ufffd\ufffd\0', 'not a Pawtally backup'],
  [
    'a newer version with another layout',
    '{"format":"pawtally-backup","version":2}',
    'saved by a newer version',
  ],
  [
    'a version in quotes',
    replaceFields({version: '1'}),
    'invalid version number',
  ],
  [
    'a missing list',
    replaceFields({visits: undefined}),
    'invalid list of visits',
  ],
  [
    'UTF-16',
    encodeAs(`\ufeff${backupText}`, 'utf16le'),
    'different text encoding',
  ],
  [
    'an unescaped accent in Latin-1',
    encodeAs(JSON.stringify(envelope), 'latin1'),
    'different text encoding',
  ],
])('%s is refused with its cause', async (description, text, expectedCause) => {
  expect(await getErrorMessage(text)).toContain(expectedCause);
});

test('a backup truncated anywhere after its format name is reported as damaged', async () => {
  const firstLength = '{"format":"pawtally-backup"'.length;
  const fullLength = backupText.trim().length;

  for (let length = firstLength; length < fullLength; length += 1) {
    await expect(parseText(backupText.slice(0, length))).rejects.toMatchObject({
      code: 'BACKUP_DAMAGED',
    });
  }
});

test.each([
  [
    'Visit 3 (Zoë) in the backup has a missing or invalid color.',
    backupText.replace('"red"', '"purple"'),
  ],
  [
    'Visit 6 in the backup has a missing or invalid date and time.',
    backupText.replace('"at":1806343200000,', ''),
  ],
  [
    'Cat 2 in the backup has a missing or invalid name.',
    backupText.replace('"Miso"', '" "'),
  ],
  [
    'Weight 1 (Zoë) in the backup has a missing or invalid weight.',
    backupText.replace('4250', '4.25'),
  ],
  ['Visit 1 in the backup cannot be read.', replaceFields({visits: [null]})],
  [
    'Weight 2 (Zoë) in the backup has the same ID as an earlier one.',
    replaceFields({weights: [...envelope.weights, ...envelope.weights]}),
  ],
  [
    'Visit 5 belongs to a cat that is not in the backup.',
    replaceFields({cats: [envelope.cats[0]]}),
  ],
])('an invalid record is named: %s', async (expectedReason, text) => {
  expect(await getErrorMessage(text)).toBe(
    `${expectedReason} Nothing on this phone was changed.`,
  );
});

test.each(['cats', 'visits', 'weights'])(
  'every field of %s has a label for users',
  async listName => {
    const [record] = envelope[listName];

    for (const field of Object.keys(record)) {
      const text = replaceFields({[listName]: [{...record, [field]: {}}]});

      expect(await getErrorMessage(text)).toMatch(
        /missing or invalid [^.]+\. Nothing/,
      );
    }
  },
);

test('a household, a tier and tokens added to a file are dropped', async () => {
  const text = replaceFields({
    tier: 'paid',
    accessToken: 'token',
    cats: envelope.cats.map(cat => ({...cat, householdId: 'household'})),
  });

  expect(await parseText(text)).toEqual(await parseText(backupText));
});
