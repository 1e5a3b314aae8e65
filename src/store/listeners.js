import {anomalyListeners} from './anomalies/anomalyListeners';
import {entitlementListeners} from './entitlement/entitlementListeners';
import {notificationListeners} from './notifications/notificationListeners';
import {photoListeners} from './photos/photoListeners';
import {storageListeners} from './storage/storageListeners';
import {syncListeners} from './sync/syncListeners';
import {timerListeners} from './timers/timerListeners';

// These react to the state, so no thunk has to start a side effect itself.
export const listeners = [
  ...storageListeners,
  ...entitlementListeners,
  ...timerListeners,
  ...notificationListeners,
  ...anomalyListeners,
  ...syncListeners,
  ...photoListeners,
];
