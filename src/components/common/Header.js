import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {theme} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Touchable} from './Touchable';

/** A tab's header: `title` or `children` on the left, `action` on the right. */
export const TabHeader = ({title, action, children}) => (
  <Row isSpread style={styles.tabHeader}>
    {children ?? (
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
    )}
    {action}
  </Row>
);

/** A TabHeader's action. With `isLocked` a lock replaces `icon`. */
export const HeaderLink = ({label, icon, trailingIcon, isLocked, onPress}) => {
  const {t} = useTranslation();
  const glyph = isLocked ? Lock : icon;
  return (
    <Touchable
      accessibilityHint={isLocked ? t('common.paidFeature') : undefined}
      onPress={onPress}
      style={styles.link}>
      {glyph && <Icon glyph={glyph} tone="accent" size={18} />}
      <AppText
        variant="smallLabel"
        tone="accent"
        maxFontSizeMultiplier={theme.maxBarFontScale}>
        {label}
      </AppText>
      {trailingIcon && <Icon glyph={trailingIcon} tone="accent" size={18} />}
    </Touchable>
  );
};

/** `onBack` goes to an earlier step of the same screen, instead of closing it. */
export const DetailHeader = ({title, action, onBack}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useHardwareBack(onBack);
  return (
    <Row style={styles.detailHeader}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        tone="heading"
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <AppText
        role="heading"
        variant="subheading"
        numberOfLines={2}
        maxFontSizeMultiplier={theme.maxBarFontScale}
        style={styles.detailTitle}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
};

const styles = StyleSheet.create({
  tabHeader: {minHeight: 56, paddingHorizontal: theme.spacing.screen},
  link: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.tiny},
  detailHeader: {minHeight: 56, paddingHorizontal: 6},
  detailTitle: {flex: 1, textAlign: 'center'},
  action: {minWidth: theme.minTouchSize},
});
