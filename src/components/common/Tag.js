import {StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from './AppText';

export const Tag = ({label, isAlarming = false}) => (
  <View style={[styles.tag, isAlarming && styles.alarming]}>
    <AppText variant="caption" tone={isAlarming ? 'heading' : 'body'}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: theme.spacing.small,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: theme.colors.raised,
  },
  alarming: {backgroundColor: theme.colors.redFill},
});
