import moment from 'moment';
import {useState} from 'react';
import {Pressable, StyleSheet, Text, TextInput, View} from 'react-native';
import {theme} from '../../src/styles/theme.js';
import {DAY_MS, MINUTE_MS} from '../../src/utils/time.js';

const FIELDS = {
  date: {label: 'Date', format: 'YYYY-MM-DD'},
  datetime: {label: 'Date and time', format: 'YYYY-MM-DD HH:mm'},
};

// Ignores `maximumAt`, as Android's time picker does, so that the app's own
// check of a future time can be tried.
export const FakeDateTimePicker = ({
  mode,
  at,
  utcOffsetMinutes,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => {
  const {label, format} = FIELDS[mode];
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const [text, setText] = useState(moment.utc(at + offsetMs).format(format));
  const wallClock = moment.utc(text.trim(), format, true);
  // A phone's date picker keeps the time of day.
  const timeOfDayMs = mode === 'date' ? (at + offsetMs) % DAY_MS : 0;

  return (
    <View style={styles.picker}>
      <TextInput
        accessibilityLabel={label}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      {!wallClock.isValid() && (
        <Text style={styles.error}>Type it as {format}.</Text>
      )}
      <View style={styles.buttons}>
        <Pressable
          role="button"
          onPress={() => onCancel()}
          style={styles.button}>
          <Text style={styles.buttonLabel}>{cancelLabel}</Text>
        </Pressable>
        <Pressable
          role="button"
          disabled={!wallClock.isValid()}
          onPress={() =>
            onConfirm(wallClock.valueOf() + timeOfDayMs - offsetMs)
          }
          style={styles.button}>
          <Text style={styles.buttonLabel}>{confirmLabel}</Text>
        </Pressable>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: {
    marginVertical: theme.spacing.small,
    padding: theme.spacing.medium,
    paddingBottom: 0,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.raised,
  },
  input: {
    minHeight: theme.minTouchSize,
    paddingHorizontal: theme.spacing.medium,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
    borderRadius: theme.radii.control,
    color: theme.colors.heading,
    fontFamily: theme.fonts.medium,
    fontSize: 16,
  },
  error: {color: theme.colors.redText, fontFamily: theme.fonts.medium},
  buttons: {flexDirection: 'row', justifyContent: 'flex-end'},
  button: {
    minHeight: theme.minTouchSize,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.screen,
  },
  buttonLabel: {color: theme.colors.accent, fontFamily: theme.fonts.semiBold},
});
