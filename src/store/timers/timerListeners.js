import {createChangePredicate} from '../createChangePredicate';
import {selectIsForeground} from '../runtime/runtimeSlice';
import {
  phoneVibrated,
  selectVibratedVisitTimes,
} from '../settings/settingsSlice';
import {selectTimers} from './timerSelectors';

// The last visit's time identifies one crossing into red, across restarts too.
const vibrateForNewRedTimers = (action, {dispatch, getState, extra}) => {
  const state = getState();
  if (!selectIsForeground(state)) {
    return;
  }
  const vibratedVisitTimes = selectVibratedVisitTimes(state);
  const crossings = selectTimers(state)
    .filter(timer => timer.isRed)
    .map(({cat, lastVisitAt}) => [cat.id, lastVisitAt])
    .filter(
      ([catId, lastVisitAt]) => vibratedVisitTimes[catId] !== lastVisitAt,
    );
  if (crossings.length > 0) {
    dispatch(phoneVibrated(Object.fromEntries(crossings)));
    extra.vibration.vibrate();
  }
};

export const timerListeners = [
  {
    predicate: createChangePredicate(selectTimers, selectIsForeground),
    effect: vibrateForNewRedTimers,
  },
];
