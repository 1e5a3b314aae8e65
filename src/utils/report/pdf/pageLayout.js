import {toPrintableText} from '../printableText';

// Lengths are in points. Each draw function here takes the `y` of its top edge
// and returns that of its bottom edge.

export const FONT_FAMILY = 'NotoSans';
export const LINE_HEIGHT_FACTOR = 1.25;
export const MARGINS = {top: 56, right: 40, bottom: 62, left: 40};
export const SECTION_GAP = 12;
export const HEADING_HEIGHT = 18;

// Gray levels from 0 (black) to 255. Most clinics print in black and white.
export const GRAYS = {black: 0, muted: 80, bar: 160, rule: 200, shade: 236};

export const TEXT_STYLES = {
  title: {fontSize: 22, fontStyle: 'bold', textColor: GRAYS.black},
  figure: {fontSize: 15, fontStyle: 'bold', textColor: GRAYS.black},
  heading: {fontSize: 10.5, fontStyle: 'bold', textColor: GRAYS.black},
  subtitle: {fontSize: 10, fontStyle: 'normal', textColor: GRAYS.black},
  strong: {fontSize: 8.5, fontStyle: 'bold', textColor: GRAYS.black},
  body: {fontSize: 8.5, fontStyle: 'normal', textColor: GRAYS.black},
  label: {fontSize: 7.5, fontStyle: 'bold', textColor: GRAYS.muted},
  caption: {fontSize: 7.5, fontStyle: 'normal', textColor: GRAYS.muted},
};

/** The part of a page between its margins. */
export const getContentBox = pdf => {
  const {pageSize} = pdf.internal;
  const right = pageSize.getWidth() - MARGINS.right;
  return {
    right,
    width: right - MARGINS.left,
    bottom: pageSize.getHeight() - MARGINS.bottom,
  };
};

const applyTextStyle = (pdf, {fontSize, fontStyle, textColor}) =>
  pdf
    .setFont(FONT_FAMILY, fontStyle)
    .setFontSize(fontSize)
    .setTextColor(textColor);

/** `style`, with a smaller font if `text` would not fit in `width` otherwise. */
export const fitTextStyle = (pdf, text, style, width) => {
  applyTextStyle(pdf, style);
  const scale = width / pdf.getTextWidth(toPrintableText(text));
  return scale > 1
    ? style
    : {...style, fontSize: Math.floor(style.fontSize * scale)};
};

/** Wraps `text` to `width`. With `align`, `x` is its center or its right edge. */
export const drawText = (
  pdf,
  text,
  {
    x = MARGINS.left,
    y,
    width = getContentBox(pdf).width,
    style = TEXT_STYLES.body,
    align = 'left',
  },
) => {
  applyTextStyle(pdf, style);
  const lines = pdf.splitTextToSize(toPrintableText(text), width);
  pdf.text(lines, x, y + style.fontSize, {align});
  return y + lines.length * style.fontSize * LINE_HEIGHT_FACTOR;
};

export const drawRule = (
  pdf,
  {x = MARGINS.left, y, width = getContentBox(pdf).width, gray = GRAYS.rule},
) => {
  pdf
    .setDrawColor(gray)
    .setLineWidth(0.5)
    .line(x, y, x + width, y);
  return y;
};

export const drawHeading = (pdf, text, {x, y, width}) => {
  drawText(pdf, text, {x, y, style: TEXT_STYLES.heading});
  drawRule(pdf, {x, y: y + HEADING_HEIGHT - 3, width, gray: GRAYS.black});
  return y + HEADING_HEIGHT;
};
