import {
  loadNotifications,
  NOTIFICATION,
  NOW,
} from './support/loadNotifications';

const DETAIL = {notification: {id: 'tabby', data: {occurrenceId: 'tabby/1'}}};
const PRESS = {type: 1, detail: {...DETAIL, pressAction: {id: 'default'}}};
const ACTION_PRESS = {
  type: 2,
  detail: {...DETAIL, pressAction: {id: 'logPee'}},
};
const DELIVERED = {type: 3, detail: DETAIL};
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';

beforeEach(() => jest.useFakeTimers({now: NOW}));

test("Android's headless task lasts until the action is handled", async () => {
  const {handleEvent, runHeadlessTask} = loadNotifications('android');
  handleEvent.mockReturnValue(new Promise(resolve => setTimeout(resolve, 500)));
  const onFinish = jest.fn();

  runHeadlessTask(ACTION_PRESS).then(onFinish);
  await jest.advanceTimersByTimeAsync(499);
  expect(onFinish).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onFinish).toHaveBeenCalled();
});

test.each([BACKGROUND_EVENT, FOREGROUND_EVENT])(
  'with no screen mounted, %s reaches the background handler',
  eventName => {
    const {handleEvent, emit} = loadNotifications('ios');

    emit(eventName, ACTION_PRESS);

    expect(handleEvent.mock.calls).toEqual([
      [{type: 'logPee', catId: 'tabby'}],
    ]);
  },
);

test('a foreground event reaches only the subscriber', () => {
  const {notifications, handleEvent, emit} = loadNotifications('ios');
  const listener = jest.fn();
  notifications.subscribe(listener);

  emit(FOREGROUND_EVENT, PRESS);

  expect(listener.mock.calls).toEqual([[{type: 'open', catId: 'tabby'}]]);
  expect(handleEvent).not.toHaveBeenCalled();
});

test("a second press on one notification's action is ignored", () => {
  const {handleEvent, emit} = loadNotifications('ios');

  emit(BACKGROUND_EVENT, ACTION_PRESS);
  emit(FOREGROUND_EVENT, ACTION_PRESS);

  expect(handleEvent).toHaveBeenCalledTimes(1);
});

test("the action of a cat's next notification is handled", async () => {
  const {notifications, native, handleEvent, emit} = loadNotifications('ios');
  await notifications.schedule(NOTIFICATION);
  await notifications.schedule({...NOTIFICATION, at: NOTIFICATION.at + 1});

  for (const [notification] of native.createTriggerNotification.mock.calls) {
    emit(BACKGROUND_EVENT, {...ACTION_PRESS, detail: {notification}});
  }

  expect(handleEvent).toHaveBeenCalledTimes(2);
});

test('delivery is not an event', () => {
  const {handleEvent, emit} = loadNotifications('ios');

  emit(BACKGROUND_EVENT, DELIVERED);

  expect(handleEvent).not.toHaveBeenCalled();
});

test.each([
  ['no notification', null, null],
  ['a tap', PRESS.detail, {type: 'open', catId: 'tabby'}],
  ["Android's launch intent", DETAIL, {type: 'open', catId: 'tabby'}],
  ['the action', ACTION_PRESS.detail, null],
])('the initial event after a launch by %s', async (_, initial, expected) => {
  const {notifications, native} = loadNotifications('ios');
  native.getInitialNotification.mockResolvedValue(initial);

  expect(await notifications.getInitialEvent()).toEqual(expected);
});
