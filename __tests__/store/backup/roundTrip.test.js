import {readFileSync} from 'node:fs';
import {COLORS, CONDITIONS, VISIT_KINDS, VOLUMES} from '@pawtally/records';
import fc from 'fast-check';
import {selectAllRecords} from '../../../src/store/backup/exportSelectors';
import {selectAllCats} from '../../../src/store/cats/catsSlice';
import {selectAllPartitions} from '../../../src/store/entries/entrySelectors';
import {startPhone} from '../../support/phone';
import {restoreText, writeBackupText} from './backupFiles';

// Without bias, two generated ids never collide.
const id = fc.noShrink(fc.noBias(fc.uuid({version: 4})));
const timestamp = fc.integer({
  min: Date.parse('1965-01-01'),
  max: Date.parse('2028-01-01'),
});
const generateText = constraints =>
  fc.string({unit: 'binary', size: 'max', ...constraints});
const generateRecord = fields => fc.record(fields, {noNullPrototype: true});

const catArbitrary = generateRecord({
  id,
  householdId: fc.constant(null),
  name: generateText({minLength: 1, maxLength: 30}).filter(
    name => name === name.trim(),
  ),
  birthYear: fc.option(fc.integer({min: 1992, max: 2027})),
  photoId: fc.option(id),
  archived: fc.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const entryFields = {
  id,
  at: timestamp,
  utcOffsetMinutes: fc.integer({min: -720, max: 840}),
  authorId: fc.option(id),
  updatedAt: timestamp,
  deleted: fc.boolean(),
};

const generateEntry = catId =>
  fc.oneof(
    generateRecord({
      ...entryFields,
      catId: fc.option(catId),
      kind: fc.constantFrom(...VISIT_KINDS),
      volume: fc.constantFrom(null, ...VOLUMES),
      color: fc.constantFrom(null, ...COLORS),
      conditions: fc.shuffledSubarray(CONDITIONS),
      note: fc.option(generateText({maxLength: 280})),
      photoId: fc.option(id),
    }),
    generateRecord({
      ...entryFields,
      catId,
      grams: fc.integer({min: 50, max: 25_000}),
    }),
  );

const phoneArbitrary = fc
  .array(catArbitrary, {minLength: 1, maxLength: 6})
  .chain(cats =>
    fc.record({
      tier: fc.constantFrom('free', 'paid'),
      cats: fc.constant(cats),
      entries: fc.array(
        generateEntry(fc.constantFrom(...cats.map(cat => cat.id))),
        {maxLength: 60, size: 'max'},
      ),
    }),
  );

test('a backup restored on a fresh install equals the original after a restart', async () => {
  await fc.assert(
    fc.asyncProperty(phoneArbitrary, async options => {
      const oldPhone = await startPhone(options);
      const freshPhone = await startPhone();

      await restoreText(freshPhone, await writeBackupText(oldPhone));
      const newPhone = await freshPhone.restart();

      expect(newPhone.select(selectAllCats)).toEqual(
        oldPhone.select(selectAllCats),
      );
      expect(newPhone.select(selectAllPartitions)).toEqual(
        oldPhone.select(selectAllPartitions),
      );
    }),
    {seed: 20270330, numRuns: 100},
  );
});

// Users keep such files for years. Never regenerate the fixture.
test('a version 1 backup restores every record', async () => {
  const text = readFileSync('__tests__/fixtures/backup-v1.json', 'utf8');
  const {cats, visits, weights} = JSON.parse(text);
  const phone = await startPhone();

  await restoreText(phone, text);

  const records = phone.select(selectAllRecords);
  records.visits.sort((first, second) => first.id.localeCompare(second.id));
  expect(records).toMatchObject({cats, visits, weights});
});
