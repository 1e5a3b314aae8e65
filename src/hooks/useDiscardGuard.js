import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../contexts/ConfirmContext';
import {useCloseScreen} from './useCloseScreen';

/**
 * Asks before the screen closes with unsaved input. Returns the function that
 * closes it without asking, for use after a save.
 */
export const useDiscardGuard = hasUnsavedInput => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const closeScreen = useCloseScreen();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({data: {action}}) => {
    const canClose =
      isSaved.current ||
      (await askConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
      }));
    if (canClose) {
      navigation.dispatch(action);
    }
  });

  return () => {
    isSaved.current = true;
    closeScreen();
  };
};
