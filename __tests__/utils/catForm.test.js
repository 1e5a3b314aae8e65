import {parseCatForm} from '../../src/utils/catForm';

const parseName = nameText => parseCatForm({nameText, birthYearText: ''}, 2027);
const parseYear = birthYearText =>
  parseCatForm({nameText: 'Tabby', birthYearText}, 2027);

test('a name is trimmed', () => {
  expect(parseName('  Tabby\n').fields.name).toBe('Tabby');
});

test.each(['', '   ', '\u200b'])('the name %j is empty', nameText => {
  expect(parseName(nameText).errors.name).toBe('nameEmpty');
});

test('a name of 30 code points outside the basic plane is valid', () => {
  expect(parseName('🐈'.repeat(30)).errors).toBeUndefined();
});

test('a name of 31 characters is too long', () => {
  expect(parseName('a'.repeat(31)).errors.name).toBe('nameTooLong');
});

test.each([
  ['', null],
  ['1992', 1992],
  [' 2027 ', 2027],
  ['２０１５', 2015],
])('the birth year %j is %j in 2027', (text, expected) => {
  expect(parseYear(text).fields.birthYear).toBe(expected);
});

test.each(['1991', '2028', '15', '2015.5', '2e3', 'old'])(
  'the birth year %j is invalid in 2027',
  text => {
    expect(parseYear(text).errors.birthYear).toBe('birthYearInvalid');
  },
);
