import {fireEvent, screen} from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';
import {buildCat} from '../support/buildRecords';
import {
  actAndFlush,
  advanceTimers,
  fillField,
  openTab,
  press,
  renderApp,
} from '../support/renderApp';

const cat = buildCat({name: 'Tabby'});

describe("Android's back button", () => {
  let listeners;

  beforeEach(() => {
    listeners = new Set();
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((eventName, listener) => {
        listeners.add(listener);
        return {remove: () => listeners.delete(listener)};
      });
  });
  afterEach(() => BackHandler.addEventListener.mockRestore());

  // The newest listener is asked first, as on a phone.
  const pressBackButton = async () => {
    await actAndFlush(() =>
      [...listeners].reverse().some(listener => listener()),
    );
    await advanceTimers(1000);
  };

  test('closes the sheet and keeps the visit', async () => {
    await renderApp({cats: [cat]});
    await press('Pee');

    await pressBackButton();

    expect(screen.getByText('0h')).toBeVisible();
  });

  test("returns to Onboarding's first step", async () => {
    await renderApp();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await press('Continue');
    platform.restore();

    await pressBackButton();

    expect(screen.getByRole('button', {name: 'Continue'})).toBeVisible();
  });
});

describe('the keyboard is avoided', () => {
  const emitKeyboardEvents = eventNames =>
    actAndFlush(() =>
      eventNames.forEach(eventName =>
        DeviceEventEmitter.emit(eventName, {
          endCoordinates: {screenY: 544, height: 300},
        }),
      ),
    );
  const showKeyboard = () =>
    emitKeyboardEvents(['keyboardWillShow', 'keyboardDidShow']);
  const isTopScreenAvoiding = () =>
    screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).props.enabled;

  afterEach(() => emitKeyboardEvents(['keyboardWillHide', 'keyboardDidHide']));

  test('by a sheet when it opens', async () => {
    await renderApp({cats: [cat]});
    await press('Weight');

    await showKeyboard();

    expect(isTopScreenAvoiding()).toBe(true);
  });

  test('by a step that appears while it is already open', async () => {
    await renderApp({cats: [cat]});
    await openTab('Settings');
    await press('Sign in');
    await showKeyboard();

    await fillField('Email', 'ana@example.com');
    await press('Send code');

    expect(screen.getByLabelText('Code')).toBeVisible();
    expect(isTopScreenAvoiding()).toBe(true);
  });
});

test("a screen reader can undo a new visit from the sheet's Save button", async () => {
  await renderApp({cats: [cat]});
  await press('Pee');

  fireEvent(screen.getByRole('button', {name: 'Save'}), 'accessibilityAction', {
    nativeEvent: {actionName: 'undo'},
  });
  await advanceTimers(1000);

  expect(screen.getByText('No logs yet')).toBeVisible();
});
