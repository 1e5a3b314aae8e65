import {findDuplicateVisit} from '../../src/utils/duplicateVisit';
import {buildVisit} from '../support/buildRecords';

const visit = buildVisit({
  kind: 'pee',
  authorId: 'ana',
  at: '2027-03-30T08:10:00Z',
});

const buildOtherVisit = fields =>
  buildVisit({
    kind: 'pee',
    authorId: 'ben',
    at: '2027-03-30T08:00:00Z',
    ...fields,
  });

test.each([
  ['the same kind exactly 10 minutes earlier', {}],
  ['"both", which includes the pee,', {kind: 'both'}],
])('an entry of %s is a duplicate', (description, fields) => {
  const otherVisit = buildOtherVisit(fields);

  expect(findDuplicateVisit(visit, [otherVisit, visit])).toBe(otherVisit);
});

test.each([
  ['over 10 minutes earlier', {at: '2027-03-30T07:59:59.999Z'}],
  ['of another kind', {kind: 'poop'}],
  ['by the same member', {authorId: 'ana'}],
])('an entry %s is no duplicate', (description, fields) => {
  expect(
    findDuplicateVisit(visit, [buildOtherVisit(fields), visit]),
  ).toBeNull();
});
