import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useToast} from '../../contexts/ToastContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useExternalLinks} from '../../hooks/useExternalLinks';
import {restorePurchase} from '../../store/entitlement/entitlementThunks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ErrorText} from '../common/ErrorText';
import {Row} from '../common/Row';
import {Touchable} from '../common/Touchable';

export const SubscriptionLinks = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const {openManagement, openPage} = useExternalLinks();
  const {runAction, isBusy, errorMessage, setErrorMessage} = useAsyncAction();

  const restoreSubscription = async () => {
    const tier = await dispatch(restorePurchase());
    if (tier === 'paid') {
      showToast({message: t('upgrade.restored')});
    } else if (tier === 'free') {
      setErrorMessage(t('upgrade.nothingToRestore'));
    }
  };

  return (
    <View>
      <ErrorText message={errorMessage} />
      <Row wraps style={styles.actions}>
        <Button
          variant="link"
          label={t('upgrade.restore')}
          isBusy={isBusy}
          onPress={() => runAction(restoreSubscription)}
        />
        <Button
          variant="link"
          label={t('upgrade.manage')}
          onPress={openManagement}
        />
      </Row>
      <Row style={styles.centered}>
        {['terms', 'privacy'].map(page => (
          <Touchable
            key={page}
            role="link"
            onPress={() => openPage(page)}
            style={styles.centered}>
            <AppText variant="caption">{t(`upgrade.${page}`)}</AppText>
          </Touchable>
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {justifyContent: 'space-around', rowGap: 0},
  centered: {justifyContent: 'center'},
});
