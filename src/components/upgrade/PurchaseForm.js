import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePlans} from '../../hooks/usePlans';
import {selectPlan} from '../../store/entitlement/entitlementSlice';
import {purchasePlan} from '../../store/entitlement/entitlementThunks';
import {selectHasOwnSubscription} from '../../store/entitlement/tierSelectors';
import {AppText} from '../common/AppText';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {ErrorText} from '../common/ErrorText';
import {Progress} from '../common/Progress';
import {PlanOption} from './PlanOption';

const PLAN_ORDER = ['yearly', 'monthly'];

const selectCurrentPlan = state =>
  selectHasOwnSubscription(state) ? selectPlan(state) : null;

export const PurchaseForm = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const currentPlan = useSelector(selectCurrentPlan);
  const {plans, errorMessage: loadError, loadPlans} = usePlans();
  const {runAction, isBusy, errorMessage} = useAsyncAction();
  const [chosenPlan, setChosenPlan] = useState(currentPlan);
  const [purchaseStatus, setPurchaseStatus] = useState(null);

  if (loadError) {
    return (
      <>
        <ErrorText message={loadError} />
        <Button label={t('common.tryAgain')} onPress={loadPlans} />
      </>
    );
  }
  if (!plans) {
    return <Progress label={t('upgrade.loading')} />;
  }

  const offers = PLAN_ORDER.flatMap(name =>
    plans.filter(({plan}) => plan === name),
  );
  const selectedPlan = chosenPlan ?? offers[0].plan;
  const buyPlan = () =>
    runAction(async () =>
      setPurchaseStatus(await dispatch(purchasePlan(selectedPlan))),
    );
  // A store can defer a plan change until the next renewal.
  const isActivationPending =
    ['pending', 'purchased'].includes(purchaseStatus) &&
    selectedPlan !== currentPlan;
  const choosePlan = plan => {
    setChosenPlan(plan);
    setPurchaseStatus(null);
  };

  return (
    <>
      {offers.map(offer => (
        <PlanOption
          key={offer.plan}
          {...offer}
          isSelected={offer.plan === selectedPlan}
          onPress={() => choosePlan(offer.plan)}
        />
      ))}
      {isActivationPending && (
        <Banner
          severity="neutral"
          icon={Clock}
          title={t(`upgrade.waiting.${purchaseStatus}Title`)}
          message={t(`upgrade.waiting.${purchaseStatus}Message`)}
        />
      )}
      <ErrorText message={errorMessage} />
      <Button
        label={t(currentPlan ? 'upgrade.changePlan' : 'upgrade.subscribe')}
        disabled={selectedPlan === currentPlan}
        isBusy={isBusy}
        onPress={buyPlan}
      />
      <AppText variant="caption" style={styles.renewalTerms}>
        {t('upgrade.renewalTerms')}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  renewalTerms: {textAlign: 'center'},
});
