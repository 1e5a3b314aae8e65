import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {theme} from '../../styles/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';

/** Asks one question. `onAnswer` gets true for `confirmLabel`, otherwise false. */
export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  link,
  onAnswer,
}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      onRequestClose={() => onAnswer(false)}>
      <ScrollView
        bounces={false}
        style={styles.backdrop}
        contentContainerStyle={[
          styles.content,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <Card style={styles.dialog}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="small" tone="body">
            {message}
          </AppText>
          {link && <Button variant="link" {...link} />}
          <Button
            variant={confirmVariant}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {backgroundColor: theme.colors.backdrop},
  content: {flexGrow: 1, justifyContent: 'center'},
  dialog: {margin: theme.spacing.screen, padding: theme.spacing.sheet},
});
