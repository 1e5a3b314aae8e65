import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';

export const Card = ({style, ...viewProps}) => (
  <View style={[styles.card, style]} {...viewProps} />
);

/** A card of rows with a divider between them. */
export const ListCard = ({children}) => (
  <Card style={styles.list}>
    {Children.toArray(children).map((child, index) => (
      <View key={child.key} style={index > 0 && styles.divider}>
        {child}
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    gap: theme.spacing.medium,
    padding: theme.spacing.card,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  list: {gap: 0, paddingVertical: 0},
  divider: {borderTopWidth: 1, borderTopColor: theme.colors.divider},
});
