import {StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from '../common/AppText';

/** One part of the preview's card. `note` is small text after `children`. */
export const PreviewSection = ({title, note, children}) => (
  <View style={styles.section}>
    <AppText role="heading" variant="label">
      {title}
    </AppText>
    {children}
    {note ? <AppText variant="small">{note}</AppText> : null}
  </View>
);

/** A line in bold over its `details`, of which the empty ones are left out. */
export const PreviewItem = ({title, details}) => (
  <View accessible>
    <AppText variant="smallLabel" tone="body">
      {title}
    </AppText>
    <AppText variant="small">{details.filter(Boolean).join('\n')}</AppText>
  </View>
);

const styles = StyleSheet.create({
  section: {gap: theme.spacing.small, paddingVertical: theme.spacing.card},
});
