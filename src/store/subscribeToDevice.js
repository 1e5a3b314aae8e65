import {SECOND_MS} from '../utils/time';
import {refreshEntitlement} from './entitlement/entitlementThunks';
import {handleNotificationEvent} from './notifications/notificationEvents';
import {
  connectionChanged,
  foregroundChanged,
  pollTimerFired,
  selectIsForeground,
} from './runtime/runtimeSlice';
import {readClock, readDeviceState} from './runtime/runtimeThunks';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Feeds the phone's events into the store while the screens are mounted.
 * Storage must be open. Returns the function that stops it.
 */
export const subscribeToDevice =
  () =>
  (dispatch, getState, {appState, networkStatus, billing, notifications}) => {
    const handleForegroundChange = isForeground => {
      dispatch(readDeviceState());
      dispatch(foregroundChanged(isForeground));
    };
    const handleEvent = event =>
      event && dispatch(handleNotificationEvent(event));
    const pollTimer = setInterval(() => {
      if (selectIsForeground(getState())) {
        dispatch(readClock());
        dispatch(pollTimerFired());
      }
    }, POLL_INTERVAL_MS);
    const unsubscribeFunctions = [
      appState.subscribe(handleForegroundChange),
      networkStatus.subscribe(isConnected =>
        dispatch(connectionChanged(isConnected)),
      ),
      billing.subscribe(() => dispatch(refreshEntitlement())),
      notifications.subscribe(handleEvent),
      () => clearInterval(pollTimer),
    ];
    handleForegroundChange(appState.isForeground());
    notifications.getInitialEvent().then(handleEvent);

    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };
