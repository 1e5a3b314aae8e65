import {StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';

/** Lays children side by side. With `wraps`, overflow starts a new line. */
export const Row = ({isSpread, wraps, style, ...viewProps}) => (
  <View
    style={[styles.row, isSpread && styles.spread, wraps && styles.wrap, style]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: theme.spacing.small,
    maxWidth: '100%',
  },
  spread: {justifyContent: 'space-between'},
  wrap: {flexWrap: 'wrap', rowGap: theme.spacing.small},
});
