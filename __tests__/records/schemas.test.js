import {normalizeInviteCode, parseRecord} from '@pawtally/records';
import {buildCat, buildVisit, buildWeight} from '../support/buildRecords';

test('a valid visit parses unchanged', () => {
  const visit = buildVisit({conditions: ['blood'], note: '🐈'.repeat(280)});

  expect(parseRecord('visit', visit)).toEqual({record: visit});
});

test('an unknown field is removed', () => {
  expect(
    parseRecord('cat', buildCat({householdId: 'x'})).record,
  ).not.toHaveProperty('householdId');
});

test.each([
  [
    'visit',
    {...buildVisit(), at: 'yesterday'},
    'visit.at must be an integer, received "yesterday"',
  ],
  ['visit', buildVisit({kind: undefined}), 'visit.kind is required'],
  [
    'visit',
    buildVisit({note: 'a'.repeat(281)}),
    'visit.note must have at most 280 characters, received 281 characters',
  ],
  [
    'weight',
    buildWeight({catId: buildCat().id, grams: 25_001}),
    'weight.grams must be from 50 to 25000, received 25001',
  ],
  ['cat', buildCat({name: ' '}), 'cat.name must not be empty, received ""'],
  ['cat', null, 'cat must be an object, received null'],
])(
  'an invalid %s is described by field and value (%#)',
  (recordType, value, expected) => {
    expect(parseRecord(recordType, value).error.message).toBe(expected);
  },
);

test.each(['k7qm-4xtd', ' K7QM 4XTD ', 'K7QM–4XTD'])(
  'the invite code %j is K7QM4XTD',
  text => {
    expect(normalizeInviteCode(text)).toBe('K7QM4XTD');
  },
);
