import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {tone: 'onAccent', textVariant: 'label'},
  secondary: {tone: 'body', textVariant: 'label'},
  danger: {tone: 'heading', textVariant: 'label'},
  link: {tone: 'accent', textVariant: 'smallLabel'},
  dangerLink: {tone: 'redText', textVariant: 'smallLabel'},
};

export const Button = ({
  label,
  variant = 'primary',
  icon,
  isLocked = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const {t} = useTranslation();
  const {tone, textVariant} = VARIANTS[variant];
  const glyph = isLocked ? Lock : icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={isLocked ? t('common.paidFeature') : undefined}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator color={theme.colors[tone]} />}
      {!isBusy && glyph && <Icon glyph={glyph} tone={tone} size={18} />}
      <AppText variant={textVariant} tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const boxStyle = {
  minHeight: 50,
  paddingHorizontal: theme.spacing.medium,
  paddingVertical: theme.spacing.small,
  borderRadius: theme.radii.control,
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  label: {textAlign: 'center'},
  primary: {...boxStyle, backgroundColor: theme.colors.accent},
  secondary: {...boxStyle, borderWidth: 1, borderColor: theme.colors.border},
  danger: {...boxStyle, backgroundColor: theme.colors.redFill},
});
