import {StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from './AppText';
import {Row} from './Row';
import {Touchable} from './Touchable';

/** `role` is 'radio' or 'checkbox'. `swatch` adds a color dot above the label. */
export const Chip = ({
  label,
  isSelected,
  swatch,
  role = 'radio',
  style,
  ...touchableProps
}) => (
  <Touchable
    role={role}
    aria-label={label}
    aria-checked={isSelected}
    style={[styles.chip, isSelected && styles.selected, style]}
    {...touchableProps}>
    {swatch && <View style={[styles.swatch, {backgroundColor: swatch}]} />}
    <AppText
      variant={isSelected ? 'smallLabel' : 'small'}
      tone={isSelected ? 'heading' : 'body'}
      style={[styles.label, swatch && styles.swatchLabel]}>
      {label}
    </AppText>
  </Touchable>
);

export const ChipGroup = ({label, children}) => (
  <View role="group" aria-label={label} style={styles.group}>
    <AppText variant="caption">{label}</AppText>
    <Row wraps>{children}</Row>
  </View>
);

const styles = StyleSheet.create({
  group: {gap: 6},
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: theme.spacing.small,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.control,
  },
  selected: {
    borderColor: theme.colors.accent,
    backgroundColor: theme.colors.accentTint,
  },
  swatch: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: theme.colors.inputBorder,
  },
  label: {textAlign: 'center'},
  swatchLabel: {fontSize: 12},
});
