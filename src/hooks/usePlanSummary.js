import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  selectAutoRenew,
  selectPlan,
} from '../store/entitlement/entitlementSlice';
import {
  selectHasOwnSubscription,
  selectIsPaid,
  selectRenewsAt,
} from '../store/entitlement/tierSelectors';
import {
  selectFormatter,
  selectUtcOffsetMinutes,
} from '../store/runtime/runtimeSlice';
import {getEpochDay} from '../utils/time';

/** One line on the user's plan, such as "Yearly plan, renews Mar 30". */
export const usePlanSummary = () => {
  const {t} = useTranslation();
  return useSelector(state => {
    if (!selectHasOwnSubscription(state)) {
      return t(
        selectIsPaid(state) ? 'upgrade.householdPlan' : 'upgrade.freePlan',
      );
    }
    const renewalDay = getEpochDay(
      selectRenewsAt(state),
      selectUtcOffsetMinutes(state),
    );
    return t(selectAutoRenew(state) ? 'upgrade.renews' : 'upgrade.ends', {
      plan: t(`upgrade.plans.${selectPlan(state)}`),
      date: selectFormatter(state).formatDay(renewalDay),
    });
  });
};
