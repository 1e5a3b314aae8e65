import {StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from './AppText';
import {IconBadge} from './IconBadge';

/** Says why there is nothing to show. `children` is the next step, if any. */
export const EmptyState = ({icon, title, message, children}) => (
  <View style={styles.container}>
    <IconBadge glyph={icon} size={64} />
    <AppText role="heading" variant="subheading" style={styles.text}>
      {title}
    </AppText>
    <AppText variant="small" style={styles.text}>
      {message}
    </AppText>
    {children && <View style={styles.action}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.small,
    padding: theme.spacing.screen,
  },
  text: {textAlign: 'center'},
  action: {alignSelf: 'stretch', marginTop: theme.spacing.small},
});
