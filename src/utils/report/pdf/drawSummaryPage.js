import {t} from '../../../languages/i18n';
import {drawPeeChart, drawWeightChart} from './drawCharts';
import {ALERT_COLUMNS, drawTableHead, drawTableRows} from './drawTable';
import {
  drawHeading,
  drawText,
  fitTextStyle,
  getContentBox,
  GRAYS,
  MARGINS,
  SECTION_GAP,
  TEXT_STYLES,
} from './pageLayout';

const SYMPTOM_COLUMNS = {
  name: 110,
  sources: 82,
  count: 32,
  firstDate: 64,
  lastDate: 64,
  earlier: 'auto',
};
const FIGURES_HEIGHT = 52;
const FIGURE_PADDING = 10;
const COLUMN_GAP = 24;
const WEIGHT_PLOT_HEIGHT = 34;
const MIN_PEE_PLOT_HEIGHT = 40;
const MAX_PEE_PLOT_HEIGHT = 140;
// The date axis, two lines of legend, and the weight and gap columns.
const HEIGHT_BELOW_PEE_PLOT = 142;

const drawTitle = (pdf, {catName, age, range}) => {
  const {width, right} = getContentBox(pdf);
  const y = drawText(pdf, catName, {
    y: MARGINS.top - 6,
    style: fitTextStyle(pdf, catName, TEXT_STYLES.title, width),
  });
  const style = TEXT_STYLES.subtitle;
  drawText(pdf, range, {x: right, y, style, align: 'right'});
  return drawText(pdf, age, {y, style});
};

const drawFigures = (pdf, figures, top) => {
  const contentWidth = getContentBox(pdf).width;
  const cellWidth = contentWidth / figures.length;
  const width = cellWidth - FIGURE_PADDING;
  pdf
    .setFillColor(GRAYS.shade)
    .roundedRect(MARGINS.left, top, contentWidth, FIGURES_HEIGHT, 4, 4, 'F');
  figures.forEach(({label, value, detail}, index) => {
    const x = MARGINS.left + index * cellWidth + FIGURE_PADDING;
    const valueStyle = fitTextStyle(pdf, value, TEXT_STYLES.figure, width);
    let y = drawText(pdf, label, {x, y: top + 7, style: TEXT_STYLES.label});
    y = drawText(pdf, value, {x, y, style: valueStyle});
    drawText(pdf, detail, {x, y, style: TEXT_STYLES.body});
  });
  return top + FIGURES_HEIGHT;
};

const drawSymptoms = (pdf, {symptoms, unknownCatNote}, top) => {
  const title = t('report.symptoms.title');
  let y = drawHeading(pdf, title, {y: top});
  if (symptoms.length === 0) {
    y = drawText(pdf, t('report.noneInRange'), {y});
  } else {
    y = drawTableHead(pdf, SYMPTOM_COLUMNS, y);
    y = drawTableRows(pdf, {title, columns: SYMPTOM_COLUMNS}, symptoms, y);
  }
  return unknownCatNote
    ? drawText(pdf, `${t('entry.catUnknown')}: ${unknownCatNote}`, {y: y + 3})
    : y;
};

const drawAlerts = (pdf, {summaryAlerts, alertsNote}, top) => {
  const title = t('report.alerts.title');
  let y = drawHeading(pdf, title, {y: top});
  if (summaryAlerts.length === 0) {
    return drawText(pdf, alertsNote, {y});
  }
  y = drawTableRows(pdf, {title, columns: ALERT_COLUMNS}, summaryAlerts, y - 2);
  return alertsNote
    ? drawText(pdf, alertsNote, {y: y + 3, style: TEXT_STYLES.caption})
    : y;
};

// The chart takes the height that the other sections leave.
const drawPees = (pdf, {report, summary, formatter}, top) => {
  const plotTop = drawHeading(pdf, t('report.pees.title'), {y: top}) + 7;
  const freeHeight =
    getContentBox(pdf).bottom - plotTop - HEIGHT_BELOW_PEE_PLOT;
  const height = Math.min(
    MAX_PEE_PLOT_HEIGHT,
    Math.max(MIN_PEE_PLOT_HEIGHT, freeHeight),
  );
  const y = drawPeeChart(pdf, report.pees, formatter, {y: plotTop, height});
  return drawText(pdf, summary.chartLegend, {y, style: TEXT_STYLES.caption});
};

const drawWeight = (pdf, {report, summary, formatter}, column) => {
  let y = drawHeading(pdf, t('entry.weight'), column);
  y = drawText(pdf, summary.weightChange, {...column, y});
  if (report.weights.length > 1) {
    const box = {...column, y: y + 9, height: WEIGHT_PLOT_HEIGHT};
    drawWeightChart(pdf, report.weights, formatter, box);
  }
};

const drawGaps = (pdf, {gapLines}, column) => {
  const y = drawHeading(pdf, t('report.coverage.gapsTitle'), column);
  drawText(pdf, gapLines.join('\n'), {...column, y});
};

/** Draws page one from `content`, a `{report, summary, formatter}`. */
export const drawSummaryPage = (pdf, content) => {
  const {report, summary} = content;
  let y = drawTitle(pdf, summary);
  if (!report.isHistoryComplete) {
    const style = TEXT_STYLES.strong;
    y = drawText(pdf, t('report.incomplete'), {y: y + 4, style});
  }
  y = drawFigures(pdf, summary.figures, y + 8);
  y = drawSymptoms(pdf, summary, y + SECTION_GAP);
  y = drawAlerts(pdf, summary, y + SECTION_GAP);
  y = drawPees(pdf, content, y + SECTION_GAP) + SECTION_GAP;

  const width = (getContentBox(pdf).width - COLUMN_GAP) / 2;
  drawWeight(pdf, content, {x: MARGINS.left, y, width});
  drawGaps(pdf, summary, {x: MARGINS.left + width + COLUMN_GAP, y, width});
};
