import {listExportWarnings} from '../../../src/utils/backup/backupMessages';
import {parseBackup} from '../../../src/utils/backup/parseBackup';
import {serializeBackup} from '../../../src/utils/backup/serializeBackup';
import {buildCat, buildVisit} from '../../support/buildRecords';

const serializeVisits = async visits => {
  const chunks = [];
  const fractions = new Set();
  const counts = await serializeBackup(
    {savedAt: 0, utcOffsetMinutes: 0, cats: [], visits, weights: []},
    {
      appendText: text => chunks.push(text),
      onProgress: fraction => fractions.add(fraction),
    },
  );
  return {text: chunks.join(''), fractions: [...fractions], ...counts};
};

test('a file of several batches reads back whole', async () => {
  const visits = Array.from({length: 2500}, () => buildVisit());

  const {text} = await serializeVisits(visits);

  expect((await parseBackup(text, () => {})).visits).toEqual(visits);
});

test('progress is reported for each batch', async () => {
  const visits = Array.from({length: 2500}, () => buildVisit());

  expect((await serializeVisits(visits)).fractions).toEqual([0, 0.4, 0.8, 1]);
});

test('byteCount is the size on disk with accents and emoji', async () => {
  const {text, byteCount} = await serializeVisits([
    buildVisit({note: 'Zoë 猫 🐈'}),
  ]);

  expect(byteCount).toBe(Buffer.byteLength(text));
});

test.each([
  ['an invalid field', {kind: 'nap'}],
  ['a cat that the phone lacks', {catId: buildCat().id}],
])(
  'an entry with %s is skipped with a warning, and the rest restores',
  async (description, fields) => {
    const validVisit = buildVisit();

    const file = await serializeVisits([buildVisit(fields), validVisit]);

    expect(listExportWarnings(file)).toEqual([
      '1 record on this phone is damaged, so the file lacks it.',
    ]);
    expect((await parseBackup(file.text, () => {})).visits).toEqual([
      validVisit,
    ]);
  },
);
