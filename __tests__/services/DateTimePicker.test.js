import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DateTimePicker} from '../../src/services/dateTimePicker/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({bottom: 34}),
}));

const renderPicker = (platform, mode = 'datetime') => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    mode,
    at: Date.parse('2027-03-30T22:42:00-04:00'),
    maximumAt: Date.parse('2027-03-30T23:00:00-04:00'),
    utcOffsetMinutes: -240,
    uses24HourClock: true,
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<DateTimePicker {...props} />);
  return props;
};

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const confirmDialog = time => getDialog().onValueChange({}, new Date(time));

  test('the date dialog shows the wall clock at the given offset', () => {
    renderPicker('android');

    expect(getDialog()).toMatchObject({
      mode: 'date',
      timeZoneName: 'UTC',
      value: new Date('2027-03-30T22:42:00Z'),
      maximumDate: new Date('2027-03-30T23:00:00Z'),
    });
  });

  test('a time dialog follows, on the chosen date', () => {
    const {onConfirm} = renderPicker('android');

    confirmDialog('2027-03-28T22:42:00Z');
    expect(getDialog()).toMatchObject({
      mode: 'time',
      is24Hour: true,
      value: new Date('2027-03-28T22:42:00Z'),
    });
    confirmDialog('2027-03-28T07:15:00Z');

    expect(onConfirm.mock.calls).toEqual([
      [Date.parse('2027-03-28T07:15:00-04:00')],
    ]);
  });

  test('date mode confirms after one dialog', () => {
    const {onConfirm} = renderPicker('android', 'date');

    confirmDialog('2027-03-28T22:42:00Z');

    expect(onConfirm).toHaveBeenCalledWith(
      Date.parse('2027-03-28T22:42:00-04:00'),
    );
  });

  test('a new render keeps the dialog open and replaces its callbacks', () => {
    const props = renderPicker('android');
    const onCancel = jest.fn();

    screen.rerender(<DateTimePicker {...props} onCancel={onCancel} />);
    getDialog().onDismiss();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the open dialog', () => {
    renderPicker('android');
    confirmDialog('2027-03-28T22:42:00Z');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  const selectTime = time =>
    fireEvent(
      screen.UNSAFE_getByType('NativePicker'),
      'valueChange',
      {},
      new Date(time),
    );

  test('the confirm button returns the selection at the given offset', () => {
    const {onConfirm} = renderPicker('ios');

    selectTime('2027-03-28T07:15:00Z');
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onConfirm.mock.calls).toEqual([
      [Date.parse('2027-03-28T07:15:00-04:00')],
    ]);
  });

  test('the cancel button discards the selection', () => {
    const {onConfirm, onCancel} = renderPicker('ios');

    selectTime('2027-03-28T07:15:00Z');
    fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
