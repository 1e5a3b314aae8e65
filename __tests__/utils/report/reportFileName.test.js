import {getReportFileName} from '../../../src/utils/report/reportFileName';
import {parseDay} from '../../support/buildRecords';

const range = {
  firstDay: parseDay('2027-03-01'),
  lastDay: parseDay('2027-03-30'),
};

test.each([
  ['Mr. Whiskers', 'Mr-Whiskers'],
  ['Z\u030Cofka', '\u017Dofka'],
  ['Мурка', 'Мурка'],
  ['小花', '小花'],
  ['مشمش', 'مشمش'],
  ['../../AC/DC\\', 'AC-DC'],
  ['a:*?"<>|%#\n\u202Eb', 'a-b'],
  ['🐈', 'Cat'],
])('the name %j becomes %j in the file name', (name, expectedName) => {
  expect(getReportFileName({cat: {name}, range})).toBe(
    `Pawtally-${expectedName}-2027-03-01-to-2027-03-30.pdf`,
  );
});
