import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {theme} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A row of a ListCard. With `onPress` it is a button. */
export const ListRow = ({
  title,
  detail,
  tone,
  icon,
  leading = icon && <Icon glyph={icon} tone={tone ?? 'accent'} />,
  trailing,
  isLocked = false,
  isBusy = false,
  onPress,
  ...touchableProps
}) => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.text}>
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
        {isLargeText && !onPress && trailing}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row}>
        {content}
        {!isLargeText && trailing}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={title}
      aria-busy={isBusy}
      aria-valuetext={detail}
      accessibilityHint={isLocked ? t('common.paidFeature') : undefined}
      onPress={() => !isBusy && onPress()}
      style={styles.row}
      {...touchableProps}>
      {content}
      {isBusy ? (
        <ActivityIndicator color={theme.colors.accent} />
      ) : (
        (trailing ?? (
          <Icon glyph={isLocked ? Lock : ChevronRight} tone="muted" size={18} />
        ))
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.medium,
    minHeight: 56,
    paddingVertical: theme.spacing.medium,
  },
  text: {flex: 1, gap: 2},
});
