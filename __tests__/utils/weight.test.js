import {parseWeight} from '../../src/utils/weight';

test.each([
  '4.2',
  '4,2',
  ' 4.2 kg',
  '4.2KG',
  '4.20 kilos',
  '4,200',
  '4200 g',
  '４．２',
  '4.2\u00a0kg',
])('%j in a kilogram region is 4,200 grams', text => {
  expect(parseWeight(text, 'kg')).toEqual({grams: 4200});
});

test.each(['9.25', '9,25 lb', '9.25 lbs.', '9 lb 4 oz'])(
  '%j in a pound region is 4,196 grams',
  text => {
    expect(parseWeight(text, 'lb')).toEqual({grams: 4196});
  },
);

test('a typed unit overrides the unit of the region', () => {
  expect(parseWeight('4.2 kg', 'lb')).toEqual({grams: 4200});
});

test.each([
  ['0.05', {grams: 50}],
  ['0.049', {error: 'outOfRange'}],
  ['25', {grams: 25_000}],
  ['25.001', {error: 'outOfRange'}],
])('%s kg gives %j', (text, expected) => {
  expect(parseWeight(text, 'kg')).toEqual(expected);
});

test.each(['', 'heavy', '4.2.1', '-4', '1e1', '4 stone', '4 kg 2 oz', '4 2'])(
  '%j is not a weight',
  text => {
    expect(parseWeight(text, 'kg')).toEqual({error: 'notNumber'});
  },
);
