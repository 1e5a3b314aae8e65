import {anomalyListeners} from './anomalies/anomalyListeners';
import {entitlementListeners} from './entitlement/entitlementListeners';
import {notificationListeners} from './notifications/notificationListeners';
import {photoListeners} from './photos/photoListeners';
import {storageListeners} from './storage/storageListeners';
import {syncListeners} from './sync/syncListeners';
import {timerListeners} from './timers/timerListeners';

// Side effects follow from state, whatever changed it: a tap, an undo, a sync
// or a restore.
export const listeners = [
  ...storageListeners,
  ...entitlementListeners,
  ...timerListeners,
  ...notificationListeners,
  ...anomalyListeners,
  ...syncListeners,
  ...photoListeners,
];
