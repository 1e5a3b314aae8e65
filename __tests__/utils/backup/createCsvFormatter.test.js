import {createCsvFormatter} from '../../../src/utils/backup/createCsvFormatter';
import {createFormatter} from '../../../src/utils/formatter';
import {buildCat, buildVisit, buildWeight} from '../../support/buildRecords';

const createCsv = ({cat = buildCat(), ...regionFields} = {}) => {
  const region = {decimalSeparator: '.', weightUnit: 'kg', ...regionFields};
  return createCsvFormatter({
    catsById: {[cat.id]: cat},
    region,
    formatter: createFormatter(region, 0),
  });
};

const formatNote = note => createCsv().formatEntries([buildVisit({note})]);

test('the header starts with a byte order mark', () => {
  expect(createCsv().header).toBe(
    '\ufeff"Date","Time","Time zone","Cat","Kind","Volume","Color","Conditions","Weight (kg)","Note"\r\n',
  );
});

test('a visit is one row, at the date and time where it was logged', () => {
  const cat = buildCat({name: 'Zoë'});
  const visit = buildVisit({
    catId: cat.id,
    at: '2027-03-30T01:00:00Z',
    utcOffsetMinutes: -210,
    volume: 'low',
    color: 'red',
    conditions: ['blood', 'vomit'],
  });

  expect(createCsv({cat}).formatEntries([visit])).toBe(
    '"2027-03-29","21:30","UTC-03:30","Zoë","Pee","Low","Red","Blood, Vomit",,\r\n',
  );
});

test('a region with a decimal comma gets semicolons', () => {
  const cat = buildCat({name: 'Tabby'});
  const weight = buildWeight({
    catId: cat.id,
    at: '2027-03-30T08:00:00Z',
    grams: 4250,
  });

  expect(createCsv({cat, decimalSeparator: ','}).formatEntries([weight])).toBe(
    '"2027-03-30";"08:00";"UTC+00:00";"Tabby";"Weight";;;;"4,25";\r\n',
  );
});

test('weights are in the region’s unit', () => {
  const csv = createCsv({weightUnit: 'lb'});

  expect(csv.header).toContain('"Weight (lb)"');
  expect(csv.formatEntries([buildWeight({grams: 4218})])).toContain('"9.3"');
});

test('delimiters, quotes and line breaks stay inside their cell', () => {
  expect(formatNote('a, b; "c"\nd')).toContain(',"a, b; ""c""\nd"\r\n');
});

test.each([
  '=1+1',
  '+1',
  '-1',
  '@SUM(A1)',
  '=1+1\nsecond line',
  '  =1+1',
  '\n=1+1',
  '\t=1+1',
  '＝1+1',
  '1/2',
  '1e5',
])('the note %j is marked as text', note => {
  expect(formatNote(note)).toContain(`,"'${note}"\r\n`);
});

test.each(['2 clumps', 'pH = 6'])('the note %j is unchanged', note => {
  expect(formatNote(note)).toContain(`,"${note}"\r\n`);
});

test.each(['=Tabby', '007'])('the name %j is marked as text', name => {
  const cat = buildCat({name});

  expect(
    createCsv({cat}).formatEntries([buildVisit({catId: cat.id})]),
  ).toContain(`,"'${name}",`);
});
