import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useToast} from '../contexts/ToastContext';
import {selectHasWriteFailure} from '../store/storage/storageSlice';

/** Reports a failed write on whatever screen is open. Home keeps a banner. */
export const useWriteFailureToast = () => {
  const {t} = useTranslation();
  const showToast = useToast();
  const hasWriteFailure = useSelector(selectHasWriteFailure);
  useEffect(() => {
    if (hasWriteFailure) {
      showToast({message: t('storage.writeFailedToast'), isError: true});
    }
  }, [hasWriteFailure, showToast, t]);
};
