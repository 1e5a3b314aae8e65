// jsPDF drops a character that the font lacks, and cuts a line at a control
// character. So every text passes through toPrintableText first.

// What both weights of Noto Sans cover, less Devanagari, whose letters jsPDF
// cannot join or reorder. The list lets the preview work without the fonts.
const PRINTABLE_RANGES = [
  // Line feed, Latin and combining accents
  '\\n -~\\u00A0-\\u036F\\u1E00-\\u1EFF\\u2C60-\\u2C7F\\uFB00-\\uFB06',
  // Greek
  '\\u0370-\\u0377\\u037A-\\u037F\\u0384-\\u038A\\u038C\\u038E-\\u03A1\\u03A3-\\u03E1',
  // Cyrillic
  '\\u0400-\\u052F',
  // Punctuation, superscripts and subscripts
  '\\u2000-\\u205F\\u2070\\u2071\\u2074-\\u208E',
  // Currencies, letterlike symbols, fractions, minus and U+FFFD itself
  '\\u20A0-\\u20C0\\u2100-\\u215F\\u2212\\uFFFD',
];
const UNPRINTABLE_PATTERN = new RegExp(`[^${PRINTABLE_RANGES.join('')}]`, 'gu');

// Soft hyphens, joiners, direction marks and variation selectors have no shape.
const INVISIBLE_PATTERN =
  /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u206F\uFEFF]|[\uFE00-\uFE0F]/g;
const LINE_BREAKS_PATTERN = /[\r\n\v\f\u0085\u2028\u2029]+/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

const normalizeText = text =>
  text
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFC')
    .replace(LINE_BREAKS_PATTERN, '\n')
    .replace(/[\t\u3000]/g, ' ');

/** `text` with U+FFFD in place of each character that the PDF cannot show. */
export const toPrintableText = text =>
  normalizeText(text).replace(UNPRINTABLE_PATTERN, REPLACEMENT_CHARACTER);

/** The distinct characters of `texts` that toPrintableText replaces. */
export const listUnprintableCharacters = texts => [
  ...new Set(
    texts.flatMap(text => normalizeText(text).match(UNPRINTABLE_PATTERN) ?? []),
  ),
];
