import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

/** A one-line card that states `label` and `value`, and opens their details. */
export const SummaryLink = ({label, value, isAlarming = false, onPress}) => {
  const tone = isAlarming ? 'heading' : 'muted';
  return (
    <Touchable
      aria-label={`${label} ${value}`}
      onPress={onPress}
      style={[styles.link, isAlarming && styles.alarming]}>
      <AppText variant="small" tone={tone} style={styles.text}>
        {label} <AppText variant="smallLabel">{value}</AppText>
      </AppText>
      <Icon glyph={ChevronRight} tone={tone} size={18} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.small,
    paddingHorizontal: theme.spacing.card,
    paddingVertical: theme.spacing.medium,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  alarming: {backgroundColor: theme.colors.redFill},
  text: {flex: 1},
});
