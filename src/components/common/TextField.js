import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {theme} from '../../styles/theme';
import {AppText} from './AppText';
import {ErrorText} from './ErrorText';
import {Row} from './Row';

/** `suffix` is text inside the box, and `accessory` a control beside it. */
export const TextField = ({
  label,
  isLabelHidden = false,
  errorMessage,
  suffix,
  accessory,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  // Beside large text, a suffix would leave room for one word on each line.
  const isSuffixHidden = useIsLargeText() && inputProps.multiline;
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="small">{label}</AppText>}
      <Row>
        <Row
          style={[
            styles.box,
            isFocused && styles.focusedBox,
            errorMessage && styles.invalidBox,
          ]}>
          <TextInput
            aria-label={label}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={2}
            placeholderTextColor={theme.colors.muted}
            selectionColor={theme.colors.accent}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
            {...inputProps}
          />
          {suffix && !isSuffixHidden && (
            <AppText variant="caption">{suffix}</AppText>
          )}
        </Row>
        {accessory}
      </Row>
      <ErrorText message={errorMessage} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 6},
  box: {
    flex: 1,
    paddingEnd: theme.spacing.medium,
    borderWidth: 1.5,
    borderColor: theme.colors.inputBorder,
    borderRadius: theme.radii.control,
  },
  focusedBox: {borderColor: theme.colors.accent},
  invalidBox: {borderColor: theme.colors.redText},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.minTouchSize,
    maxHeight: 110,
    paddingStart: theme.spacing.medium,
    paddingTop: theme.spacing.medium,
    paddingBottom: theme.spacing.medium,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: theme.fonts.medium,
    fontSize: 16,
    color: theme.colors.heading,
  },
});
