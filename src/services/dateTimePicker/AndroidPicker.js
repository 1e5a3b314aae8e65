import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useRef} from 'react';

// Android has no combined dialog, so 'datetime' opens one after the other.
const DIALOG_MODES = {date: ['date'], datetime: ['date', 'time']};

export const AndroidPicker = props => {
  // Reopening a dialog for new props would discard the user's selection.
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const {mode, initialDate, maximumDate, uses24HourClock} = propsRef.current;
    const {confirmLabel, cancelLabel} = propsRef.current;
    let openMode;

    const openDialogs = ([dialogMode, ...nextModes], value) => {
      openMode = dialogMode;
      DateTimePickerAndroid.open({
        mode: dialogMode,
        value,
        maximumDate,
        timeZoneName: 'UTC',
        is24Hour: uses24HourClock,
        positiveButton: {label: confirmLabel},
        negativeButton: {label: cancelLabel},
        onValueChange: (event, date) =>
          nextModes.length > 0
            ? openDialogs(nextModes, date)
            : propsRef.current.onConfirm(date),
        onDismiss: () => propsRef.current.onCancel(),
        onError: error => {
          console.warn(`The ${dialogMode} dialog failed: ${error.message}`);
          propsRef.current.onCancel();
        },
      });
    };

    openDialogs(DIALOG_MODES[mode], initialDate);
    return () => {
      DateTimePickerAndroid.dismiss(openMode);
    };
  }, []);

  return null;
};
