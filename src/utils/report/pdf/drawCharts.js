import {getEntryDay} from '../../time';
import {
  drawRule,
  drawText,
  getContentBox,
  GRAYS,
  MARGINS,
  TEXT_STYLES,
} from './pageLayout';

// A `plot` is the `{x, y, width, height}` inside a chart's axes.

const COUNT_AXIS_WIDTH = 18;
const WEIGHT_AXIS_WIDTH = 36;
const MIN_SCALE_COUNT = 4;
const MIN_GRID_SPACING = 16;
const MAX_DATE_LABEL_COUNT = 6;
const DATE_LABEL_WIDTH = 52;
const MAX_BAR_WIDTH = 28;
// A logged day with 0 pees still has a bar, to differ from an unlogged day.
const MIN_BAR_HEIGHT = 2;
const MAX_WEIGHT_MARKER_COUNT = 40;
// A smaller span would draw measurement noise as a steep change.
const MIN_WEIGHT_SPAN_RATIO = 0.1;

const style = TEXT_STYLES.caption;

const drawGridLine = (pdf, plot, label, y) => {
  drawRule(pdf, {...plot, y});
  drawText(pdf, label, {x: plot.x - 4, y: y - 5, style, align: 'right'});
};

const drawBar = (pdf, {centerX, top, bottom, width}) =>
  pdf
    .setFillColor(GRAYS.bar)
    .rect(centerX - width / 2, top, width, bottom - top, 'F');

const drawDot = (pdf, x, y, radius) =>
  pdf.setFillColor(GRAYS.black).circle(x, y, radius, 'F');

const drawDashedLine = (pdf, {x, width}, y) => {
  pdf.setDrawColor(GRAYS.black).setLineWidth(1).setLineDashPattern([4, 3], 0);
  pdf.line(x, y, x + width, y).setLineDashPattern([], 0);
};

const drawDateTick = (pdf, plot, label, x) => {
  const y = plot.y + plot.height;
  pdf.line(x, y, x, y + 3);
  const labelX = Math.min(x, plot.x + plot.width - DATE_LABEL_WIDTH / 2);
  drawText(pdf, label, {x: labelX, y: y + 3, style, align: 'center'});
};

export const drawPeeChart = (pdf, pees, formatter, {y, height}) => {
  const {bars, previousMean} = pees;
  const plot = {
    x: MARGINS.left + COUNT_AXIS_WIDTH,
    y,
    width: getContentBox(pdf).width - COUNT_AXIS_WIDTH,
    height,
  };
  const bottom = y + height;
  const counts = bars.map(bar => bar.peeCount ?? 0);
  const highestCount = Math.max(MIN_SCALE_COUNT, previousMean ?? 0, ...counts);
  const gridStep = Math.ceil((highestCount * MIN_GRID_SPACING) / height);
  const maxCount = Math.ceil(highestCount / gridStep) * gridStep;
  const getCountY = count => bottom - (height * count) / maxCount;
  const slotWidth = plot.width / bars.length;
  const getCenterX = index => plot.x + (index + 0.5) * slotWidth;

  for (let count = 0; count <= maxCount; count += gridStep) {
    drawGridLine(pdf, plot, String(count), getCountY(count));
  }
  bars.forEach(({peeCount}, index) => {
    const centerX = getCenterX(index);
    if (peeCount === null) {
      drawDot(pdf, centerX, bottom - 4, 1.1);
    } else {
      const width = Math.min(MAX_BAR_WIDTH, slotWidth * 0.7);
      const top = Math.min(getCountY(peeCount), bottom - MIN_BAR_HEIGHT);
      drawBar(pdf, {centerX, top, bottom, width});
    }
  });
  if (previousMean !== null) {
    drawDashedLine(pdf, plot, getCountY(previousMean));
  }

  drawRule(pdf, {...plot, y: bottom, gray: GRAYS.black});
  const labelStep = Math.ceil(bars.length / MAX_DATE_LABEL_COUNT);
  // Counted from the end, because the latest days matter most.
  for (let index = bars.length - 1; index >= 0; index -= labelStep) {
    const label = formatter.formatDayWithYear(bars[index].day);
    drawDateTick(pdf, plot, label, getCenterX(index));
  }
  return bottom + 16;
};

/** A line through two or more `weights`, spaced by time. */
export const drawWeightChart = (pdf, weights, formatter, box) => {
  const {y, height} = box;
  const x = box.x + WEIGHT_AXIS_WIDTH;
  const width = box.width - WEIGHT_AXIS_WIDTH;
  const first = weights[0];
  const last = weights[weights.length - 1];
  const allGrams = weights.map(weight => weight.grams);
  const lowestGrams = allGrams.reduce((low, grams) => Math.min(low, grams));
  const highestGrams = allGrams.reduce((high, grams) => Math.max(high, grams));
  const spanGrams = Math.max(
    highestGrams - lowestGrams,
    highestGrams * MIN_WEIGHT_SPAN_RATIO,
  );
  const getGramsY = grams => y + (height * (highestGrams - grams)) / spanGrams;
  const points = weights.map(({at, grams}) => [
    x + (width * (at - first.at)) / Math.max(1, last.at - first.at),
    getGramsY(grams),
  ]);

  for (const grams of [highestGrams, highestGrams - spanGrams]) {
    const label = formatter.formatWeight(grams);
    drawGridLine(pdf, {x, width}, label, getGramsY(grams));
  }
  pdf.setDrawColor(GRAYS.black).setLineWidth(0.8).setLineJoin('round');
  pdf.moveTo(...points[0]);
  points.slice(1).forEach(point => pdf.lineTo(...point));
  pdf.stroke();
  if (points.length <= MAX_WEIGHT_MARKER_COUNT) {
    points.forEach(point => drawDot(pdf, ...point, 1.6));
  }

  const formatDate = weight => formatter.formatDayWithYear(getEntryDay(weight));
  const label = {y: y + height + 2, style};
  drawText(pdf, formatDate(first), {...label, x});
  drawText(pdf, formatDate(last), {...label, x: x + width, align: 'right'});
};
