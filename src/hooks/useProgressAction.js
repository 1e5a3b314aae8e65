import {useState} from 'react';
import {useAsyncAction} from './useAsyncAction';

/**
 * `useAsyncAction` for a `task(onProgress)`. `fraction` is null until the task
 * first reports its progress.
 */
export const useProgressAction = fallbackKey => {
  const action = useAsyncAction(fallbackKey);
  const [fraction, setFraction] = useState(null);

  const runAction = task => {
    setFraction(null);
    return action.runAction(() => task(setFraction));
  };

  return {...action, runAction, fraction};
};
