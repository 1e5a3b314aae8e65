import {t} from '../../../languages/i18n';
import {processInBatches} from '../../processInBatches';
import {describeEntry} from '../describeEntry';
import {ALERT_COLUMNS, drawTableHead, drawTableRows} from './drawTable';
import {
  drawHeading,
  drawText,
  getContentBox,
  MARGINS,
  SECTION_GAP,
  TEXT_STYLES,
} from './pageLayout';

const ENTRY_COLUMNS = {
  date: 68,
  time: 50,
  kind: 74,
  volume: 42,
  color: 40,
  conditions: 70,
  note: 'auto',
};
const BATCH_ROW_COUNT = 40;
// Room for a list's heading, caption and head, and for its first row.
const MIN_LIST_HEIGHT = 150;

const buildLists = ({report, summary, formatter}) => {
  const entryList = {
    columns: ENTRY_COLUMNS,
    describeItem: entry => describeEntry(entry, formatter),
  };
  const {alerts, summaryAlerts} = summary;
  return [
    {
      title: t('report.alerts.listTitle'),
      caption: t('report.alerts.explanation'),
      items: alerts.length > summaryAlerts.length ? alerts : [],
      columns: ALERT_COLUMNS,
      describeItem: alert => alert,
    },
    {
      title: t('report.entries.title', {count: report.entries.length}),
      caption: t('report.entries.legend'),
      items: report.entries,
      ...entryList,
    },
    {
      title: t('entry.catUnknown'),
      caption: summary.unknownCatNote,
      items: report.unknownCatEntries,
      ...entryList,
    },
  ].filter(list => list.items.length > 0);
};

const drawListHead = (pdf, {title, caption, columns}, top) => {
  let y = top;
  if (y + MIN_LIST_HEIGHT > getContentBox(pdf).bottom) {
    pdf.addPage();
    y = MARGINS.top;
  }
  y = drawHeading(pdf, title, {y});
  y = drawText(pdf, caption, {y, style: TEXT_STYLES.caption});
  return drawTableHead(pdf, columns, y + 6);
};

/** Adds the pages after the summary, and reports the fraction of rows drawn. */
export const drawListPages = async (pdf, content, onProgress) => {
  const lists = buildLists(content);
  const rowCount = lists.reduce((total, list) => total + list.items.length, 0);
  let drawnRowCount = 0;
  const batchOptions = {
    batchSize: BATCH_ROW_COUNT,
    onProgress: () => onProgress(drawnRowCount / rowCount),
  };

  pdf.addPage();
  let y = MARGINS.top;
  for (const list of lists) {
    y = drawListHead(pdf, list, y);
    await processInBatches(list.items, batchOptions, items => {
      const rows = items.map(list.describeItem);
      y = drawTableRows(pdf, list, rows, y);
      drawnRowCount += rows.length;
    });
    y += 2 * SECTION_GAP;
  }
};
