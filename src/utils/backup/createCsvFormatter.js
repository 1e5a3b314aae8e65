import Papa from 'papaparse';
import {t} from '../../languages/i18n';
import {isWeight} from '../entries';
import {formatUtcOffset, MINUTE_MS} from '../time';

const NEWLINE = '\r\n';

// papaparse's default pattern misses a formula that has a line break in it or
// whitespace before it. East Asian spreadsheets also accept full-width signs.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

// A spreadsheet would turn the name "007" into 7, and the note "1/2" into a date.
const NUMERIC_PATTERN = /^\s*[.,]?\d[\d\s.,:/%e+-]*$/i;

const escapeNumericText = text =>
  NUMERIC_PATTERN.test(text) ? `'${text}` : text;

// Spreadsheets of every region read an ISO date as the same day.
const buildTimeCells = ({at, utcOffsetMinutes}) => {
  const localTime = new Date(at + utcOffsetMinutes * MINUTE_MS).toISOString();
  return [
    localTime.slice(0, 10),
    localTime.slice(11, 16),
    formatUtcOffset(utcOffsetMinutes),
  ];
};

/** Returns the file's `header` text, and `formatEntries(entries)` for its rows. */
export const createCsvFormatter = ({catsById, region, formatter}) => {
  // Looked up once: a `t` call for each cell would dominate a long export.
  const labels = t('entry', {returnObjects: true});

  const formatRows = rows =>
    Papa.unparse(rows, {
      // Where the comma is the decimal mark, spreadsheets expect semicolons.
      delimiter: region.decimalSeparator === ',' ? ';' : ',',
      newline: NEWLINE,
      // A spreadsheet may split at both delimiters and at tabs.
      quotes: true,
      escapeFormulae: FORMULA_PATTERN,
    }) + NEWLINE;

  const buildRow = entry => [
    ...buildTimeCells(entry),
    escapeNumericText(catsById[entry.catId]?.name ?? labels.catUnknown),
    isWeight(entry) ? labels.weight : labels.kinds[entry.kind],
    labels.volumes[entry.volume],
    labels.colors[entry.color],
    entry.conditions?.map(name => labels.conditions[name]).join(', ') || null,
    isWeight(entry) ? formatter.formatWeightNumber(entry.grams) : null,
    entry.note ? escapeNumericText(entry.note) : null,
  ];

  const columnNames = [
    t('csv.date'),
    t('csv.time'),
    t('csv.timeZone'),
    labels.cat,
    labels.kind,
    labels.volume,
    labels.color,
    labels.conditionsLabel,
    t('csv.weight', {unit: region.weightUnit}),
    labels.note,
  ];

  return {
    // Without the mark, Excel reads UTF-8 as the system's code page.
    header: Papa.BYTE_ORDER_MARK + formatRows([columnNames]),
    formatEntries: entries => formatRows(entries.map(buildRow)),
  };
};
