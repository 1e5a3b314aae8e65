import {readFile} from 'node:fs/promises';
import {buildReportPdf} from '../../../src/utils/report/pdf/buildReportPdf';
import {DAY_MS, HOUR_MS} from '../../../src/utils/time';
import {buildCat, buildVisit, buildWeight} from '../../support/buildRecords';
import {readPdfText} from '../../support/readPdfText';
import {buildTestAnomaly, buildTestReport, formatter} from './buildTestReport';

const DISCLAIMER =
  'Pawtally keeps a record and points out changes. It is not veterinary care. If anything worries you, call your vet.';

const buildPdf = (fields, options) =>
  buildReportPdf(buildTestReport(fields), {
    formatter,
    paperSize: 'a4',
    readFontAsset: fileName =>
      readFile(`src/assets/fonts/${fileName}`, 'base64'),
    onProgress: () => {},
    ...options,
  });

const renderPages = async (fields, options) =>
  readPdfText(await buildPdf(fields, options));

const buildNumberedVisits = count =>
  Array.from({length: count}, (_, index) =>
    buildVisit({
      at: Date.parse('2027-03-01T00:00:00Z') + index * HOUR_MS,
      note: `#${index}`,
    }),
  );

describe('a report of 200 entries', () => {
  const history = buildNumberedVisits(200);
  let pages;
  beforeAll(async () => {
    pages = await renderPages({history});
  });

  test('lists each entry once, in order', () => {
    const text = pages.flatMap(page => page.lines).join('\n');

    expect(text.match(/#\d+/g)).toEqual(history.map(visit => visit.note));
  });

  test.each([1, 2, 3, 4, 5, 6])(
    'has the cat, the range, the page number and the disclaimer on page %i',
    pageNumber => {
      const {lines} = pages[pageNumber - 1];

      expect([lines[0], ...lines.slice(-2)]).toEqual([
        'Tabby · Litter box report Mar 1, 2027 – Mar 30, 2027 (30 days)',
        `Logged at home by the owner. Made with Pawtally on Mar 30, 2027. Page ${pageNumber} of 6`,
        DISCLAIMER,
      ]);
    },
  );

  test('has the column names once on each page of entries', () => {
    const countHeaderRows = ({lines}) =>
      lines.filter(
        line => line === 'Date Time Kind Volume Color Conditions Note',
      ).length;

    expect(pages.map(countHeaderRows)).toEqual([0, 1, 1, 1, 1, 1]);
  });
});

test('progress rises in steps, and timers run between them', async () => {
  const fractions = [];
  const fractionsSeenByTimers = new Set();
  const onProgress = fraction => {
    fractions.push(fraction);
    setTimeout(() => fractionsSeenByTimers.add(fractions.at(-1)), 0);
  };

  await buildPdf({history: buildNumberedVisits(400)}, {onProgress});

  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect(fractionsSeenByTimers.size).toBeGreaterThan(10);
});

test.each([
  ['a4', {width: 595, height: 842}],
  ['letter', {width: 612, height: 792}],
])('every page of a %s report measures %j', async (paperSize, size) => {
  const pages = await renderPages({history: [buildVisit()]}, {paperSize});

  expect(pages).toMatchObject([size, size]);
});

test('"Žofka" and "Мурка" print in the title and in a note', async () => {
  const [summaryPage, entryPage] = await renderPages({
    cat: buildCat({name: 'Žofka Мурка'}),
    history: [buildVisit({note: 'Мурка hissed at Žofka'})],
  });

  expect(summaryPage.lines).toContain('Žofka Мурка');
  expect(entryPage.lines).toContain(
    'Mar 30, 2027 8:00 AM Pee Мурка hissed at Žofka',
  );
});

test('an unprintable character is marked and explained, and the text after it stays', async () => {
  const [, {lines}] = await renderPages({
    history: [buildVisit({note: 'a😿b\tc花d\u0007e\nnext line'})],
  });

  expect(lines).toEqual(
    expect.arrayContaining([
      'Mar 30, 2027 8:00 AM Pee a�b c�d�e',
      'next line',
      '� stands for a character that this report cannot print. The app shows the original.',
    ]),
  );
});

test.each([
  ['no space', 'Ж'.repeat(280), 280],
  ['140 lines', 'Ж\n'.repeat(140), 140],
])(
  'a note of 280 characters with %s is printed whole',
  async (description, note, letterCount) => {
    const pages = await renderPages({history: [buildVisit({note})]});

    const text = pages.flatMap(page => page.lines).join('');
    expect(text.match(/Ж/g)).toHaveLength(letterCount);
  },
);

test('weights are listed among the entries, and an unknown cat’s entries apart', async () => {
  const [, {lines}] = await renderPages({
    history: [buildWeight({at: '2027-03-20T08:00:00Z', grams: 4200})],
    unknownCatHistory: [
      buildVisit({at: '2027-03-10T08:00:00Z', conditions: ['blood']}),
    ],
  });

  expect(lines.slice(4, -2)).toEqual([
    'Mar 20, 2027 8:00 AM Weight 4.2 kg',
    'Cat unknown',
    '1 entry could be from any cat in the home. It is listed apart and enters no count. Signs: Blood (1).',
    'Date Time Kind Volume Color Conditions Note',
    'Mar 10, 2027 8:00 AM Pee Blood',
  ]);
});

test('the fullest summary of ten years ends above the footer of one Letter page', async () => {
  const conditions = ['diarrhea', 'constipation', 'blood', 'vomit'];
  const buildEverySymptom = at =>
    ['red', 'black', 'dark'].flatMap(color => [
      buildVisit({at, kind: 'both', color, conditions}),
      buildVisit({at, kind: 'attempt', color, conditions}),
    ]);
  const history = Array.from({length: 14}, (_, index) => {
    const at = Date.parse('2016-05-20T08:00:00Z') + index * 300 * DAY_MS;
    return [
      ...buildEverySymptom(at),
      buildWeight({at, grams: 5000 - index * 50}),
    ];
  }).flat();

  const [summaryPage, alertPage] = await renderPages(
    {
      cat: buildCat({name: 'W'.repeat(30)}),
      firstDate: '2017-03-31',
      history: [...history, buildVisit({at: '2027-03-30T08:00:00Z'})],
      unknownCatHistory: buildEverySymptom('2027-03-10T08:00:00Z'),
      anomalies: ['2020-05-20', '2026-05-20'].flatMap(date =>
        ['blood', 'gradual_rise', 'no_pee', 'repeated_vomit'].map(type =>
          buildTestAnomaly(type, date),
        ),
      ),
      isHistoryComplete: false,
    },
    {paperSize: 'letter'},
  );

  expect(summaryPage.lines[1]).toBe('W'.repeat(30));
  expect(summaryPage.lines).toContain('Weight Gaps in the log');
  expect(summaryPage.lines.slice(-2)).toEqual([
    expect.stringMatching(/^Logged at home .* Page 1 of \d+$/),
    DISCLAIMER,
  ]);
  expect(alertPage.lines[1]).toBe('All alerts');
});
