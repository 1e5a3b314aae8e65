import {t} from '../../../languages/i18n';
import {drawRule, drawText, getContentBox, TEXT_STYLES} from './pageLayout';

const HEADER_TOP = 28;

/** Draws the header and the footer, which identify the report on every page. */
export const drawPageFrame = (
  pdf,
  {report, summary, formatter},
  pageNumber,
) => {
  const {right, bottom} = getContentBox(pdf);
  const style = TEXT_STYLES.caption;
  const rightAligned = {x: right, style, align: 'right'};
  pdf.setPage(pageNumber);

  const title = t('report.title', {name: summary.catName});
  drawText(pdf, title, {y: HEADER_TOP, style: TEXT_STYLES.label});
  const headerBottom = drawText(pdf, summary.range, {
    ...rightAligned,
    y: HEADER_TOP,
  });
  drawRule(pdf, {y: headerBottom + 4});

  const y = drawRule(pdf, {y: bottom + 8}) + 3;
  const footerLines = [
    t('report.source', {date: formatter.formatDayWithYear(report.today)}),
    t('common.disclaimer'),
    summary.unprintableCharacters.length > 0 && t('report.unprintable'),
  ];
  drawText(pdf, footerLines.filter(Boolean).join('\n'), {y, style});
  const pageCount = pdf.getNumberOfPages();
  drawText(pdf, t('report.pageNumber', {pageNumber, pageCount}), {
    ...rightAligned,
    y,
  });
};
