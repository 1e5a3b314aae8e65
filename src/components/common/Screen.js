import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {theme} from '../../styles/theme';

// The tab bar already clears the home indicator.
const TAB_EDGES = ['top', 'left', 'right'];

/**
 * A page with a fixed `header`, scrolling children and a fixed `footer` that
 * stays above the keyboard. Set `scrolls` to false when the child is a list.
 */
export const Screen = ({
  header,
  footer,
  isTab = false,
  scrolls = true,
  children,
}) => (
  <KeyboardAvoidingView behavior="padding" style={styles.page}>
    <SafeAreaView edges={isTab ? TAB_EDGES : undefined} style={styles.page}>
      {header}
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </SafeAreaView>
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: theme.colors.page},
  content: {
    flexGrow: 1,
    gap: theme.spacing.medium,
    paddingHorizontal: theme.spacing.screen,
    paddingBottom: theme.spacing.screen,
  },
  footer: {
    gap: theme.spacing.small,
    paddingHorizontal: theme.spacing.screen,
    paddingTop: theme.spacing.small,
    paddingBottom: theme.spacing.medium,
  },
});
