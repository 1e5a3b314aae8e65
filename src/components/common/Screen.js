import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {theme} from '../../styles/theme';

// The tab bar and the keyboard already clear the home indicator.
const UPPER_EDGES = ['top', 'left', 'right'];

/**
 * A page with a fixed `header`, scrolling children and a fixed `footer` that
 * stays above the keyboard. Set `scrolls` to false when the child is a list.
 */
export const Screen = ({
  header,
  footer,
  isTab = false,
  scrolls = true,
  scrollRef,
  children,
}) => {
  // Left enabled, KeyboardAvoidingView keeps a gap on edge-to-edge Android.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isKeyboardVisible}
      style={styles.page}>
      <SafeAreaView
        edges={isTab || isKeyboardVisible ? UPPER_EDGES : undefined}
        style={styles.page}>
        {header}
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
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
};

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
