// Metro inlines named imports, so jsPDF loads at the first export, not at start.
import {jsPDF} from 'jspdf';
import {processInBatches} from '../../processInBatches';
import {describeReport} from '../describeReport';
import {drawListPages} from './drawListPages';
import {drawPageFrame} from './drawPageFrame';
import {drawSummaryPage} from './drawSummaryPage';
import {FONT_FAMILY, LINE_HEIGHT_FACTOR} from './pageLayout';

const FONTS = [
  {fileName: 'NotoSans-Regular.ttf', fontStyle: 'normal'},
  {fileName: 'NotoSans-Bold.ttf', fontStyle: 'bold'},
];
const BATCH_PAGE_COUNT = 20;

/**
 * Resolves to the PDF of `report` in base64. `paperSize` is 'a4' or 'letter'.
 * It works in batches, and reports the fraction done to `onProgress`.
 */
export const buildReportPdf = async (
  report,
  {formatter, paperSize, readFontAsset, onProgress},
) => {
  const trackStage = (start, end) => fraction =>
    onProgress(start + fraction * (end - start));
  // `compress` stays off: it runs in one step that would block the JS thread.
  const pdf = new jsPDF({
    unit: 'pt',
    format: paperSize,
    floatPrecision: 2,
    putOnlyUsedFonts: true,
  });
  pdf.setLineHeightFactor(LINE_HEIGHT_FACTOR);

  await processInBatches(
    FONTS,
    {batchSize: 1, onProgress: trackStage(0, 0.1)},
    async ([{fileName, fontStyle}]) => {
      pdf.addFileToVFS(fileName, await readFontAsset(fileName));
      pdf.addFont(fileName, FONT_FAMILY, fontStyle);
    },
  );

  const summary = describeReport(report, formatter);
  const content = {report, summary, formatter};
  drawSummaryPage(pdf, content);
  await drawListPages(pdf, content, trackStage(0.1, 0.85));

  const pageNumbers = Array.from(
    {length: pdf.getNumberOfPages()},
    (_, index) => index + 1,
  );
  await processInBatches(
    pageNumbers,
    {batchSize: BATCH_PAGE_COUNT, onProgress: trackStage(0.85, 0.9)},
    batch =>
      batch.forEach(pageNumber => drawPageFrame(pdf, content, pageNumber)),
  );
  const [, base64] = pdf.output('datauristring').split(',', 2);
  return base64;
};
