import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Row';

const ICON_TONES = {
  neutral: 'muted',
  warning: 'amber',
  danger: 'redText',
  emergency: 'heading',
};

/** `severity` is a key of ICON_TONES. `children` are link buttons. */
export const Banner = ({
  severity = 'warning',
  icon,
  title,
  message,
  onDismiss,
  children,
}) => {
  const {t} = useTranslation();
  return (
    <Card style={[styles.banner, styles[severity]]}>
      <Icon glyph={icon} tone={ICON_TONES[severity]} size={22} />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="label"
          style={onDismiss && styles.dismissibleTitle}>
          {title}
        </AppText>
        <AppText
          variant="small"
          tone={severity === 'emergency' ? 'heading' : 'muted'}>
          {message}
        </AppText>
        {children && (
          <Row wraps style={styles.actions}>
            {children}
          </Row>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          tone="muted"
          size={20}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', borderWidth: 1},
  neutral: {borderColor: theme.colors.border},
  warning: {borderColor: theme.colors.amber},
  danger: {borderColor: theme.colors.redFill},
  emergency: {
    borderColor: theme.colors.redFill,
    backgroundColor: theme.colors.redFill,
  },
  text: {flex: 1, gap: 2},
  dismissibleTitle: {marginEnd: 26},
  actions: {columnGap: theme.spacing.sheet, rowGap: 0, marginBottom: -10},
  dismissButton: {position: 'absolute', top: 3, end: 3},
});
