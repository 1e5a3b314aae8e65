import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {theme} from '../styles/theme';
import {SECOND_MS} from '../utils/time';

const CHANNEL_ID = 'pee';
const CATEGORY_ID = 'pee';
const LOG_PEE_ACTION_ID = 'logPee';
// notifee throws if the time passes while a notification is being scheduled,
// and iOS rounds it down to a second.
const MIN_DELAY_MS = 2 * SECOND_MS;

// A second press can arrive before the system removes the notification.
const createEventParser = () => {
  const loggedOccurrenceIds = new Set();
  return ({type, detail: {notification}}) => {
    if (type === EventType.PRESS) {
      return {type: 'open', catId: notification.id};
    }
    if (
      type === EventType.ACTION_PRESS &&
      !loggedOccurrenceIds.has(notification.data.occurrenceId)
    ) {
      loggedOccurrenceIds.add(notification.data.occurrenceId);
      return {type: 'logPee', catId: notification.id};
    }
    return null;
  };
};

const parsePermission = async ({authorizationStatus}) => {
  const isGranted =
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID));
  return isGranted ? 'granted' : 'denied';
};

// Android renders a notification's text as HTML, and it holds a cat's name.
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

const buildNotification = ({id, at, title, body, actionTitle}) => ({
  id,
  data: {occurrenceId: `${id}/${at}`},
  title: escapeText(title),
  body: escapeText(body),
  android: {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    color: theme.colors.accent,
    style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
    // Only the id 'default' launches the app, so the action leaves it closed.
    pressAction: {id: 'default'},
    actions: actionTitle
      ? [{title: actionTitle, pressAction: {id: LOG_PEE_ACTION_ID}}]
      : [],
  },
  ios: {sound: 'default', ...(actionTitle && {categoryId: CATEGORY_ID})},
});

/** `channelName` is shown in Android's notification settings. */
export const createNotifications = ({channelName}) => {
  const listeners = new Set();

  return {
    getPermission: () =>
      notifee.getNotificationSettings().then(parsePermission),
    requestPermission: () => notifee.requestPermission().then(parsePermission),

    schedule: async notification => {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      if (notification.actionTitle) {
        const action = {id: LOG_PEE_ACTION_ID, title: notification.actionTitle};
        await notifee.setNotificationCategories([
          {id: CATEGORY_ID, actions: [action]},
        ]);
      }
      await notifee.createTriggerNotification(buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(notification.at, Date.now() + MIN_DELAY_MS),
        // An exact alarm is silently dropped without a special permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    },
    cancelScheduled: id => notifee.cancelTriggerNotification(id),
    dismissDisplayed: id => notifee.cancelDisplayedNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),

    // notifee's own call does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),

    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    // iOS also reports an action here, after its event has already logged it.
    getInitialEvent: async () => {
      const initial = await notifee.getInitialNotification();
      if (!initial || initial.pressAction?.id === LOG_PEE_ACTION_ID) {
        return null;
      }
      return {type: 'open', catId: initial.notification.id};
    },

    /**
     * Starts event delivery. Each event goes to the subscribers if the app is
     * in the foreground and has any, and otherwise to `handleEvent`: notifee
     * keeps no event for a screen that mounts later.
     */
    registerBackgroundHandler: handleEvent => {
      const parseEvent = createEventParser();
      const deliverEvent = async (notifeeEvent, handlers) => {
        const event = parseEvent(notifeeEvent);
        if (event !== null) {
          await Promise.all(handlers.map(handler => handler(event)));
        }
      };
      notifee.onBackgroundEvent(event => deliverEvent(event, [handleEvent]));
      notifee.onForegroundEvent(event =>
        deliverEvent(
          event,
          listeners.size > 0 ? [...listeners] : [handleEvent],
        ),
      );
    },
  };
};
