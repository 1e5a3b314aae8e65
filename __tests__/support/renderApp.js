import {act, render, screen, userEvent} from '@testing-library/react-native';
import {setTimeout as waitForTimeout} from 'node:timers/promises';
import {NativeModules} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../App';
import {FakeDateTimePicker} from '../../dev/fakes/FakeDateTimePicker';
import {createStore} from '../../src/store/createStore';
import {createPhone, flushPromises} from './phone';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, left: 0, right: 0, bottom: 34},
};

// Enough for a screen transition and the double-tap guard.
const SETTLE_DURATION_MS = 1000;

// As on a phone, a native animation reports its final value. Without that, a
// sheet that fades in would stay transparent.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
  (animationId, nodeTag, {toValue}, onEnd) =>
    setTimeout(() => onEnd({finished: true, value: toValue})),
);

/** Runs `change`, then renders what follows from it. */
export const actAndFlush = change =>
  act(async () => {
    await change();
    await flushPromises();
  });

/** Fires the timers of the next `durationMs`. The phone's clock stands still. */
export const advanceTimers = durationMs =>
  actAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));

// A query by name also matches a labelled row that merely contains the text.
const getControl = (role, name) => {
  const exactMatches = screen
    .queryAllByRole(role, {name})
    .filter(({props}) => (props.accessibilityLabel ?? name) === name);
  return exactMatches.length === 1
    ? exactMatches[0]
    : screen.getByRole(role, {name});
};

export const press = async (name, role = 'button') => {
  await userEvent.press(getControl(role, name));
  await advanceTimers(0);
  await advanceTimers(SETTLE_DURATION_MS);
};

export const openTab = name => press(name, 'tab');

/** Replaces the text of the field with `label`. */
export const fillField = (label, text) =>
  userEvent.paste(screen.getByLabelText(label), text);

/** Renders the whole app on `services`, as a launch does, with fake timers. */
export const launchApp = async services => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const store = createStore(services);
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App
        store={store}
        services={{...services, DateTimePicker: FakeDateTimePicker}}
      />
    </SafeAreaProvider>,
  );
  await advanceTimers(0);
  await advanceTimers(SETTLE_DURATION_MS);

  return {
    services,
    store,
    restartApp: () => {
      screen.unmount();
      return launchApp(services);
    },
    /** Leaves the app, and returns to it at `time`. */
    resumeAt: time =>
      actAndFlush(() => {
        services.appState.setForeground(false);
        services.clock.setNow(Date.parse(time));
        services.appState.setForeground(true);
      }),
  };
};

/** Takes the options of `createPhone`. */
export const renderApp = async options => launchApp(await createPhone(options));

/** Retries `assertion` in real time, for work that a real server does. */
export const waitUntil = async (assertion, remainingAttempts = 600) => {
  try {
    await assertion();
  } catch (error) {
    if (remainingAttempts === 0) {
      throw error;
    }
    await actAndFlush(() => waitForTimeout(50));
    await waitUntil(assertion, remainingAttempts - 1);
  }
};

/** Sets the time of the open entry sheet, given as '2027-03-30 18:42'. */
export const pickTime = async text => {
  await press(/^Time: /);
  await fillField('Date and time', text);
  await press('Done');
};

/** Completes the Sign in screen. `server` is a fake backend or a real server. */
export const completeSignIn = async (server, email) => {
  await fillField('Email', email);
  await press('Send code');
  await waitUntil(() => screen.getByLabelText('Code'));
  await fillField('Code', await server.readCode(email));
  await press('Sign in');
  await waitUntil(() => expect(screen.queryByLabelText('Code')).toBeNull());
  await advanceTimers(SETTLE_DURATION_MS);
};
