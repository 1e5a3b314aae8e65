import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {theme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {EntryRow} from '../entries/EntryRow';

/** A `row` of `buildHistoryRows`. A day's entry rows join into one card. */
export const HistoryRow = ({row}) => {
  const {formatDayWithWeekday} = useFormatter();
  if (row.type === 'day') {
    return (
      <AppText
        role="heading"
        variant="smallLabel"
        tone="muted"
        style={styles.day}>
        {formatDayWithWeekday(row.day)}
      </AppText>
    );
  }
  return (
    <View
      style={[
        styles.entry,
        row.isFirst && styles.first,
        row.isLast && styles.last,
      ]}>
      <View style={!row.isFirst && styles.divider}>
        <EntryRow entry={row.entry} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  day: {paddingTop: theme.spacing.card, paddingBottom: theme.spacing.small},
  entry: {
    paddingHorizontal: theme.spacing.card,
    backgroundColor: theme.colors.surface,
  },
  first: {
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
  },
  last: {
    borderBottomLeftRadius: theme.radii.card,
    borderBottomRightRadius: theme.radii.card,
  },
  divider: {borderTopWidth: 1, borderTopColor: theme.colors.divider},
});
