import {buildCat, buildVisit} from '../support/buildRecords';
import {readSharedPdf, sharePdf} from '../support/readPdfTextFromApp';
import {openTab, press, renderApp} from '../support/renderApp';

const tabby = buildCat({name: 'Tabby', birthYear: 2013});

const exportVisits = async visitFields => {
  const {services} = await renderApp({
    now: '2027-03-30T12:00:00Z',
    tier: 'paid',
    cats: [tabby],
    entries: visitFields.map(fields =>
      buildVisit({catId: tabby.id, ...fields}),
    ),
  });
  await openTab('Calendar');
  await press('Export PDF');
  await sharePdf();
  return readSharedPdf(services);
};

test('check 7: a 30-day PDF lists each of 10 visits with date, kind, color and conditions', async () => {
  const [, entryPage] = await exportVisits([
    {at: '2027-03-01T00:00:00Z', kind: 'pee', color: 'yellow'},
    {at: '2027-03-04T07:30:00Z', kind: 'poop', color: 'brown'},
    {at: '2027-03-08T21:15:00Z', kind: 'both', volume: 'high'},
    {at: '2027-03-11T06:00:00Z', kind: 'poop', conditions: ['diarrhea']},
    {at: '2027-03-15T13:45:00Z', kind: 'pee', color: 'dark', note: 'Hot day'},
    {at: '2027-03-18T09:00:00Z', kind: 'symptom', conditions: ['vomit']},
    {
      at: '2027-03-22T10:10:00Z',
      kind: 'poop',
      color: 'black',
      conditions: ['constipation'],
    },
    {at: '2027-03-25T23:59:00Z', kind: 'attempt'},
    {
      at: '2027-03-29T18:42:00Z',
      kind: 'pee',
      color: 'red',
      conditions: ['blood', 'vomit'],
    },
    {at: '2027-03-30T08:00:00Z', kind: 'pee', volume: 'low'},
  ]);

  expect(entryPage.lines.filter(line => line.startsWith('Mar'))).toEqual([
    'Mar 1, 2027 12:00 AM Pee Yellow',
    'Mar 4, 2027 7:30 AM Poop Brown',
    'Mar 8, 2027 9:15 PM Both High',
    'Mar 11, 2027 6:00 AM Poop Diarrhea',
    'Mar 15, 2027 1:45 PM Pee Dark Hot day',
    'Mar 18, 2027 9:00 AM Vomit Vomit',
    'Mar 22, 2027 10:10 AM Poop Black Constipation',
    'Mar 25, 2027 11:59 PM Tried, nothing',
    'Mar 29, 2027 6:42 PM Pee Red Blood, Vomit',
    'Mar 30, 2027 8:00 AM Pee Low',
  ]);
});

test('page one has the cat, the range, each symptom with its earlier history, and the alert', async () => {
  const [summaryPage] = await exportVisits([
    {at: '2026-06-10T08:00:00Z', conditions: ['blood']},
    {at: '2027-03-12T08:00:00Z', conditions: ['blood']},
    {at: '2027-03-20T08:00:00Z', conditions: ['blood'], deleted: true},
    {at: '2027-03-30T08:00:00Z', conditions: ['blood']},
  ]);

  expect(summaryPage.lines).toEqual(
    expect.arrayContaining([
      'Tabby',
      'Cat, about 14 years old (born 2013) Mar 1, 2027 – Mar 30, 2027 (30 days)',
      'Blood pee 2 Mar 12, 2027 Mar 30, 2027 Once, Jun 10, 2026',
      'Mar 30, 2027 Blood logged once, on Mar 30, 2027.',
    ]),
  );
});
