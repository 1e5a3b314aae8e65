import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useToast} from '../contexts/ToastContext';
import {pickBackup, restoreBackup} from '../store/backup/restoreThunks';
import {describeReadError} from '../utils/backup/backupMessages';
import {useProgressAction} from './useProgressAction';

/** The two steps of a restore: `chooseFile` sets `backup`; `confirmRestore` merges it. */
export const useRestore = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [backup, setBackup] = useState(null);
  const {runAction, isBusy, fraction, errorMessage, setErrorMessage} =
    useProgressAction();
  const [step, setStep] = useState('reading');

  // Going back would hide a failure. Only confirmRestore's `popTo` is allowed.
  usePreventRemove(isBusy && step === 'restoring', ({data: {action}}) => {
    if (action.type === 'POP_TO') {
      navigation.dispatch(action);
    }
  });

  const chooseFile = () =>
    runAction(async onProgress => {
      setStep('reading');
      try {
        setBackup((await dispatch(pickBackup(onProgress))) ?? backup);
      } catch (error) {
        setBackup(null);
        setErrorMessage(describeReadError(error));
      }
    });

  const confirmRestore = () =>
    runAction(async onProgress => {
      setStep('restoring');
      const isSaved = await dispatch(restoreBackup(backup, onProgress));
      if (isSaved) {
        showToast({message: t('restore.restored')});
        navigation.popTo('Main', {screen: 'Home'});
      } else {
        setErrorMessage(t('restore.failed'));
      }
    });

  return {
    backup,
    progress: isBusy ? {label: t(`restore.${step}`), fraction} : null,
    errorMessage,
    chooseFile,
    confirmRestore,
  };
};
