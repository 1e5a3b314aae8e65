import {buildReportPdf} from '../../utils/report/pdf/buildReportPdf';
import {getReportFileName} from '../../utils/report/reportFileName';
import {selectFormatter, selectRegion} from '../runtime/runtimeSlice';
import {loadHistory} from '../storage/loadThunks';
import {selectReport} from './reportSelectors';

/** Writes the cat's PDF for `range` to the cache and resolves to its path. */
export const writeReportFile =
  (catId, range, onProgress) =>
  async (dispatch, getState, {fileSystem}) => {
    await dispatch(loadHistory());
    const state = getState();
    const report = selectReport(state, catId, range);
    const base64 = await buildReportPdf(report, {
      formatter: selectFormatter(state),
      paperSize: selectRegion(state).paperSize,
      readFontAsset: fileSystem.readFontAsset,
      onProgress,
    });
    const fileName = getReportFileName(report);
    return fileSystem.writeExportFile(fileName, base64, 'base64');
  };
