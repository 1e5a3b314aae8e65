import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useToast} from '../../contexts/ToastContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {ErrorText} from '../common/ErrorText';
import {Row} from '../common/Row';

export const InviteCard = ({inviteCode}) => {
  const {t} = useTranslation();
  const {clipboard, shareSheet} = useServices();
  const showToast = useToast();
  const {runAction, errorMessage} = useAsyncAction();
  const code = `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`;

  const copyCode = () => {
    clipboard.copyText(code);
    showToast({message: t('family.copied')});
  };
  const shareCode = () =>
    runAction(() => shareSheet.shareText(t('family.invitation', {code})));

  return (
    <Card style={styles.card}>
      <AppText variant="caption" style={styles.centered}>
        {t('family.inviteCode')}
      </AppText>
      <AppText
        variant="display"
        aria-label={[...inviteCode].join(' ')}
        maxFontSizeMultiplier={1}
        style={[styles.centered, styles.code]}>
        {code}
      </AppText>
      <Row wraps>
        <Button
          variant="secondary"
          icon={Copy}
          label={t('family.copy')}
          onPress={copyCode}
          style={styles.button}
        />
        <Button
          icon={Share}
          label={t('family.share')}
          onPress={shareCode}
          style={styles.button}
        />
      </Row>
      <ErrorText message={errorMessage} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 6},
  centered: {textAlign: 'center'},
  code: {fontSize: 32, letterSpacing: 2},
  button: {flexGrow: 1},
});
