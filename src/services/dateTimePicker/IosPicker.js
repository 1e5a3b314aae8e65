import NativePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {Modal, Pressable, StyleSheet, Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {theme} from '../../styles/theme';

const ToolbarButton = ({label, onPress}) => (
  <Pressable
    role="button"
    onPress={() => onPress()}
    style={({pressed}) => [styles.button, pressed && styles.pressed]}>
    <Text style={styles.buttonLabel}>{label}</Text>
  </Pressable>
);

// On iOS the library draws only the wheels, with no dialog or buttons.
export const IosPicker = ({
  mode,
  initialDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => {
  const [date, setDate] = useState(initialDate);
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        onPress={() => onCancel()}
        style={styles.backdrop}
      />
      <View
        onAccessibilityEscape={onCancel}
        style={[styles.sheet, {paddingBottom: insets.bottom}]}>
        <View style={styles.toolbar}>
          <ToolbarButton label={cancelLabel} onPress={onCancel} />
          <ToolbarButton label={confirmLabel} onPress={() => onConfirm(date)} />
        </View>
        <NativePicker
          mode={mode}
          display="spinner"
          themeVariant="dark"
          timeZoneName="UTC"
          value={date}
          maximumDate={maximumDate}
          onValueChange={(event, selectedDate) => setDate(selectedDate)}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: theme.colors.backdrop},
  sheet: {backgroundColor: theme.colors.surface},
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: theme.colors.divider,
  },
  button: {
    minHeight: theme.minTouchSize,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.screen,
  },
  pressed: {opacity: 0.6},
  buttonLabel: {
    color: theme.colors.accent,
    fontFamily: theme.fonts.semiBold,
    fontSize: 16,
  },
  picker: {alignSelf: 'center'},
});
