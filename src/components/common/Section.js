import {StyleSheet, View} from 'react-native';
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
  section: {gap: 8, marginTop: 4},
});
