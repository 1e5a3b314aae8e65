import {screen} from '@testing-library/react-native';
import {readPdfText} from './readPdfText';
import {advanceTimers, press} from './renderApp';

/** Presses "Share PDF" and resolves once the export has ended. */
export const sharePdf = async () => {
  await press('Share PDF');
  while (screen.queryByRole('progressbar', {name: 'Preparing the PDF…'})) {
    await advanceTimers(10);
  }
};

/** The pages of the file that the share sheet received last. */
export const readSharedPdf = ({fileSystem, shareSheet}) =>
  readPdfText(fileSystem.files.get(shareSheet.sharedFiles.at(-1).path).content);
