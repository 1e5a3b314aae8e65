import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {useServices} from '../contexts/ServicesContext';
import {writeReportFile} from '../store/report/reportThunks';
import {useProgressAction} from './useProgressAction';

/** Writes a report and opens the share sheet. Leaving the screen cancels it. */
export const useShareReport = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {shareSheet} = useServices();
  const {runAction, isBusy, fraction, errorMessage} =
    useProgressAction('exportPdf.failed');

  const throwIfCancelled = () => {
    if (!navigation.isFocused()) {
      throw new Error('The export was cancelled: its screen lost focus');
    }
  };
  const shareReport = (catId, range) =>
    runAction(async setFraction => {
      const path = await dispatch(
        writeReportFile(catId, range, completedFraction => {
          throwIfCancelled();
          setFraction(completedFraction);
        }),
      );
      throwIfCancelled();
      await shareSheet.shareFile({path, mimeType: 'application/pdf'});
    });

  return {shareReport, isBusy, fraction, errorMessage};
};
