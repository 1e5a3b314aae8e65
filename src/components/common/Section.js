import {StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from './AppText';

export const Section = ({title, children}) => (
  <View style={styles.section}>
    <AppText role="heading" variant="smallLabel" tone="muted">
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: theme.spacing.small, marginTop: theme.spacing.tiny},
});
