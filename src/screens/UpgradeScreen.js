import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../components/common/AppText';
import {DetailHeader} from '../components/common/Header';
import {Screen} from '../components/common/Screen';
import {PaidFeatures} from '../components/upgrade/PaidFeatures';
import {PurchaseForm} from '../components/upgrade/PurchaseForm';
import {SubscriptionLinks} from '../components/upgrade/SubscriptionLinks';
import {usePlanSummary} from '../hooks/usePlanSummary';
import {
  selectHasOwnSubscription,
  selectIsPaid,
} from '../store/entitlement/tierSelectors';
import {theme} from '../styles/theme';

/** After an upgrade, replaces itself with `nextRoute`, or closes without one. */
export const UpgradeScreen = ({route, navigation}) => {
  const nextRoute = route.params?.nextRoute;
  const {t} = useTranslation();
  const planSummary = usePlanSummary();
  const isPaid = useSelector(selectIsPaid);
  const hasOwnSubscription = useSelector(selectHasOwnSubscription);
  const [wasPaid] = useState(isPaid);

  useEffect(() => {
    if (!isPaid || wasPaid) {
      return;
    }
    if (nextRoute) {
      navigation.replace(nextRoute.name, nextRoute.params);
    } else {
      navigation.goBack();
    }
  }, [isPaid, wasPaid, navigation, nextRoute]);

  const title = t(wasPaid ? 'settings.subscription' : 'common.upgrade');
  return (
    <Screen header={<DetailHeader title={title} />}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {t(isPaid ? 'upgrade.paidTitle' : 'upgrade.title')}
        </AppText>
        <AppText variant="small">
          {isPaid ? planSummary : t('upgrade.freeLimits')}
        </AppText>
      </View>
      <View style={styles.features}>
        <PaidFeatures />
      </View>
      {(hasOwnSubscription || !isPaid) && <PurchaseForm />}
      <SubscriptionLinks />
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: {gap: theme.spacing.tiny, marginTop: theme.spacing.small},
  features: {flexGrow: 1},
});
