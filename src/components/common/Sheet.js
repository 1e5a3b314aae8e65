import {useNavigation} from '@react-navigation/native';
import {useCardAnimation} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {theme} from '../../styles/theme';
import {AppText} from './AppText';

// Space above the sheet for the toast, and for a tap that closes the sheet.
const MIN_BACKDROP_HEIGHT = 72;
const SLIDE_DISTANCE = 240;

/**
 * A bottom sheet. Sheets are routes, not modals, so the toast stays tappable
 * above them and Android's back button closes the top one.
 */
export const Sheet = ({title, footer, scrollRef, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = isKeyboardVisible ? 0 : insets.bottom;
  const translateY = useCardAnimation().current.progress.interpolate({
    inputRange: [0, 1],
    outputRange: [SLIDE_DISTANCE, 0],
  });
  const closeSheet = () => navigation.goBack();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isKeyboardVisible}
      onAccessibilityEscape={closeSheet}
      style={styles.overlay}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={closeSheet}
        style={[styles.backdrop, {minHeight: insets.top + MIN_BACKDROP_HEIGHT}]}
      />
      <Animated.View
        style={[styles.sheet, {paddingBottom, transform: [{translateY}]}]}>
        <ScrollView
          ref={scrollRef}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {title && (
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          )}
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  overlay: {flex: 1, backgroundColor: theme.colors.backdrop},
  backdrop: {flexGrow: 1},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  content: {
    gap: theme.spacing.medium,
    paddingHorizontal: theme.spacing.screen,
    paddingTop: theme.spacing.sheet,
    paddingBottom: theme.spacing.medium,
  },
  footer: {
    gap: theme.spacing.medium,
    paddingHorizontal: theme.spacing.screen,
    paddingBottom: theme.spacing.screen,
  },
});
