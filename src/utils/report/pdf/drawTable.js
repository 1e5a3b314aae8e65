import {autoTable} from 'jspdf-autotable';
import {t} from '../../../languages/i18n';
import {toPrintableText} from '../printableText';
import {
  drawHeading,
  drawRule,
  drawText,
  FONT_FAMILY,
  GRAYS,
  HEADING_HEIGHT,
  MARGINS,
  TEXT_STYLES,
} from './pageLayout';

// A table is `{title, columns}`. `columns` maps each cell's key, in a row and
// under `report.columns`, to its width. The last width is 'auto'.

const CELL_PADDING = {top: 3, bottom: 1.5, horizontal: 3};
const HEAD_HEIGHT = 13;
const HIGHLIGHT_STYLE = {...TEXT_STYLES.strong, fillColor: GRAYS.shade};

export const ALERT_COLUMNS = {raisedDate: 68, finding: 'auto'};

export const drawTableHead = (pdf, columns, y) => {
  let x = MARGINS.left + CELL_PADDING.horizontal;
  for (const [key, width] of Object.entries(columns)) {
    drawText(pdf, t(`report.columns.${key}`), {x, y, style: TEXT_STYLES.label});
    x += width;
  }
  return drawRule(pdf, {y: y + HEAD_HEIGHT});
};

/** Continues a table at `y`, and repeats its title and head on each new page. */
export const drawTableRows = (pdf, {title, columns}, rows, y) => {
  const keys = Object.keys(columns);
  const isLastColumn = column => column.index === keys.length - 1;
  const buildCells = row =>
    keys.map(key => ({
      content: row[key] ? toPrintableText(row[key]) : '',
      styles: row.isHighlighted ? HIGHLIGHT_STYLE : {},
    }));

  autoTable(pdf, {
    body: rows.map(buildCells),
    startY: y,
    margin: {...MARGINS, top: MARGINS.top + HEADING_HEIGHT + HEAD_HEIGHT},
    theme: 'plain',
    rowPageBreak: 'avoid',
    styles: {...TEXT_STYLES.body, font: FONT_FAMILY, cellPadding: CELL_PADDING},
    columnStyles: Object.values(columns).map(cellWidth => ({cellWidth})),
    // The plugin's own head would also be drawn at the start of each batch.
    willDrawPage: ({pageNumber}) => {
      if (pageNumber > 1) {
        const heading = t('report.continued', {title});
        drawTableHead(
          pdf,
          columns,
          drawHeading(pdf, heading, {y: MARGINS.top}),
        );
      }
    },
    // Most cells are empty, and skipping them saves time and bytes.
    willDrawCell: ({cell, column}) =>
      cell.raw.content !== '' ||
      isLastColumn(column) ||
      Boolean(cell.styles.fillColor),
    didDrawCell: ({cell, column}) => {
      if (isLastColumn(column)) {
        // Inside this row, or the next row's shading would cover it.
        drawRule(pdf, {y: cell.y + cell.height - 0.5});
      }
    },
  });
  return pdf.lastAutoTable.finalY;
};
