import {Platform} from 'react-native';
import {MINUTE_MS} from '../../utils/time';
import {AndroidPicker} from './AndroidPicker';
import {IosPicker} from './IosPicker';

// The library has deprecated fixed offsets. So both pickers run in UTC, on
// dates whose UTC fields are the wall clock at `utcOffsetMinutes`.
export const DateTimePicker = ({
  at,
  utcOffsetMinutes,
  maximumAt,
  onConfirm,
  ...props
}) => {
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const Picker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
  return (
    <Picker
      {...props}
      initialDate={new Date(at + offsetMs)}
      maximumDate={maximumAt ? new Date(maximumAt + offsetMs) : undefined}
      onConfirm={date => onConfirm(date.getTime() - offsetMs)}
    />
  );
};
