import {useState} from 'react';
import {useTranslation} from 'react-i18next';

/**
 * Tracks a user's slow action. `runAction(task)` never rejects: a failure sets
 * `errorMessage` to the text under `errors.<error.code>`, or under `fallbackKey`.
 */
export const useAsyncAction = (fallbackKey = 'errors.unknown') => {
  const {t} = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  const runAction = async task => {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await task();
    } catch (error) {
      setErrorMessage(t([`errors.${error.code}`, fallbackKey]));
    }
    setIsBusy(false);
  };

  return {runAction, isBusy, errorMessage, setErrorMessage};
};
