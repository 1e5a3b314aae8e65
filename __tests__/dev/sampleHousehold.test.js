import {parseRecord} from '@pawtally/records';
import {generateSampleHousehold} from '../../dev/sampleHousehold';
import {detectAnomalies} from '../../src/utils/anomalyRules';

const now = Date.parse('2027-03-30T08:00:00Z');

test('the same seed gives the same household', () => {
  expect(generateSampleHousehold({now, seed: 7})).toEqual(
    generateSampleHousehold({now, seed: 7}),
  );
});

test('every record is valid', () => {
  const {cats, entries} = generateSampleHousehold({now, catCount: 8});

  const results = [
    ...cats.map(cat => parseRecord('cat', cat)),
    ...entries.map(entry =>
      parseRecord(entry.kind ? 'visit' : 'weight', entry),
    ),
  ];

  expect(results.filter(result => result.error)).toEqual([]);
});

test('ids are unique across seeds in a long history', () => {
  const ids = [1, 2]
    .flatMap(
      seed => generateSampleHousehold({now, dayCount: 1200, seed}).entries,
    )
    .map(entry => entry.id);

  expect(new Set(ids).size).toBe(ids.length);
});

test("the first cat's rise is the only alert", () => {
  const {cats, entries} = generateSampleHousehold({now});

  const alerts = cats.flatMap(cat => {
    const visits = entries.filter(
      entry => entry.catId === cat.id && entry.kind,
    );
    return detectAnomalies({visits, now}).map(({type}) => [cat.name, type]);
  });

  expect(alerts).toEqual([['Tabby', 'freq_rise']]);
});
