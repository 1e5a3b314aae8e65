import {t} from '../../languages/i18n';
import {SECOND_MS} from '../../utils/time';
import {selectCat} from '../cats/catsSlice';
import {addEntry} from '../entries/entryThunks';
import {notificationOpened} from '../runtime/runtimeSlice';
import {catSelected} from '../settings/settingsSlice';
import {openStorage} from '../storage/loadThunks';
import {flushWrites} from '../storage/writeThunks';
import {syncInBackground} from '../sync/syncThunks';
import {
  FAILURE_NOTIFICATION_ID,
  readPermission,
  reconcileNotifications,
} from './notificationThunks';

const FAILURE_NOTIFICATION_DELAY_MS = 5 * SECOND_MS;

// With no screen to show the failure on, only a notification can report it.
const reportUnsavedPee =
  () =>
  (dispatch, getState, {notifications, clock}) =>
    notifications.schedule({
      id: FAILURE_NOTIFICATION_ID,
      at: clock.getNow() + FAILURE_NOTIFICATION_DELAY_MS,
      title: t('notification.unsavedTitle'),
      body: t('notification.unsavedBody'),
      actionTitle: null,
    });

const logPee = catId => async dispatch => {
  let isSaved = false;
  if (await dispatch(openStorage())) {
    await dispatch(addEntry({catId, kind: 'pee'}));
    isSaved = await dispatch(flushWrites());
    await dispatch(readPermission());
    await dispatch(reconcileNotifications());
  }
  await dispatch(isSaved ? syncInBackground() : reportUnsavedPee());
};

const openCat = catId => async (dispatch, getState) => {
  if ((await dispatch(openStorage())) && selectCat(getState(), catId)) {
    dispatch(catSelected(catId));
    dispatch(notificationOpened());
  }
};

/** Handles a tap on a notification or its action, with or without screens. */
export const handleNotificationEvent = ({type, catId}) =>
  type === 'logPee' ? logPee(catId) : openCat(catId);
