import {
  buildHistoryRows,
  summarizeSymptom,
} from '../../../src/utils/calendar/history';
import {buildVisit, parseDay} from '../../support/buildRecords';

const summarizeDates = dates =>
  summarizeSymptom(
    dates.map(date => buildVisit({at: `${date}T08:00:00Z`})),
    parseDay('2027-03-30'),
  );

test('rows list days and their entries newest first', () => {
  const rows = buildHistoryRows([
    buildVisit({id: 'a', at: '2027-03-28T08:00:00Z'}),
    buildVisit({id: 'b', at: '2027-03-30T08:00:00Z'}),
    buildVisit({id: 'c', at: '2027-03-30T09:00:00Z'}),
  ]);

  expect(rows).toMatchObject([
    {day: parseDay('2027-03-30')},
    {key: 'c', isFirst: true, isLast: false},
    {key: 'b', isFirst: false, isLast: true},
    {day: parseDay('2027-03-28')},
    {key: 'a', isFirst: true, isLast: true},
  ]);
});

test('dates that interleave across two zones each get one day row', () => {
  const rows = buildHistoryRows([
    buildVisit({
      id: 'a',
      at: '2027-03-10T23:00:00+09:00',
      utcOffsetMinutes: 540,
    }),
    buildVisit({
      id: 'b',
      at: '2027-03-11T00:30:00+09:00',
      utcOffsetMinutes: 540,
    }),
    buildVisit({
      id: 'c',
      at: '2027-03-10T19:00:00-08:00',
      utcOffsetMinutes: -480,
    }),
  ]);

  expect(rows).toMatchObject([
    {day: parseDay('2027-03-11')},
    {key: 'b'},
    {day: parseDay('2027-03-10')},
    {key: 'c'},
    {key: 'a'},
  ]);
});

test('a symptom without entries has no summary', () => {
  expect(summarizeDates([])).toBeNull();
});

test('occurrences 30 days apart form one episode', () => {
  expect(summarizeDates(['2027-02-28', '2027-03-30'])).toMatchObject({
    latestEpisode: {count: 2, firstDay: parseDay('2027-02-28')},
    earlier: null,
  });
});

test('an occurrence 31 days after the last starts a new episode', () => {
  expect(summarizeDates(['2027-02-27', '2027-03-30'])).toMatchObject({
    latestEpisode: {count: 1, firstDay: parseDay('2027-03-30')},
    earlier: {count: 1, firstDay: parseDay('2027-02-27')},
  });
});

test('all episodes before the latest are summarized together', () => {
  expect(
    summarizeDates(['2023-06-02', '2025-01-15', '2027-03-30']).earlier,
  ).toEqual({
    count: 2,
    firstDay: parseDay('2023-06-02'),
    lastDay: parseDay('2025-01-15'),
  });
});

test('the recent count covers today and the 6 days before', () => {
  expect(
    summarizeDates(['2027-03-23', '2027-03-24', '2027-03-30']).recentCount,
  ).toBe(2);
});
