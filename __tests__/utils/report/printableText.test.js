import {jsPDF} from 'jspdf';
import {readFileSync} from 'node:fs';
import {
  listUnprintableCharacters,
  toPrintableText,
} from '../../../src/utils/report/printableText';

test.each([
  ['Latin, Cyrillic and Greek', 'Žofka Мурка Γάτα Mèo', 'Žofka Мурка Γάτα Mèo'],
  ['a phone keyboard’s punctuation', '“½” – 39°… €5', '“½” – 39°… €5'],
  ['a decomposed accent', 'Z\u030Cofka', '\u017Dofka'],
  ['a tab', 'ate\tdrank', 'ate drank'],
  ['line breaks of any kind', 'a\r\n\r\nb\u2028c', 'a\nb\nc'],
  ['a control character', 'a\u0007b', 'a�b'],
  ['CJK', '小花', '��'],
  ['an emoji outside the BMP', 'sad 😿', 'sad �'],
  ['an emoji with a variation selector', '\u2764\uFE0F', '�'],
  ['a lone surrogate', 'a\uD83Db', 'a�b'],
])('toPrintableText handles %s', (description, text, expectedText) => {
  expect(toPrintableText(text)).toBe(expectedText);
});

test('each unprintable character is listed once', () => {
  expect(listUnprintableCharacters(['Žofka 😿', 'a\tb\n', '😿花'])).toEqual([
    '😿',
    '花',
  ]);
});

test.each(['NotoSans-Regular.ttf', 'NotoSans-Bold.ttf'])(
  '%s has a glyph for every character that toPrintableText returns',
  fileName => {
    const font = jsPDF.API.TTFFont.open(
      readFileSync(`src/assets/fonts/${fileName}`),
    );
    const printableText = Array.from({length: 0x10000}, (_, code) =>
      toPrintableText(String.fromCharCode(code)),
    ).join('');

    const missingCharacters = [...printableText.replaceAll('\n', '')].filter(
      character => font.characterToGlyph(character.codePointAt(0)) === 0,
    );

    expect(missingCharacters).toEqual([]);
  },
);
