import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useAsyncAction} from './useAsyncAction';

/** The store's `plans` with their prices, which are null until they arrive. */
export const usePlans = () => {
  const {billing} = useServices();
  const [plans, setPlans] = useState(null);
  const {runAction, errorMessage} = useAsyncAction();

  const loadPlans = () =>
    runAction(async () => setPlans(await billing.getPlans()));
  const loadOnMount = useEffectEvent(loadPlans);
  useEffect(() => {
    loadOnMount();
  }, []);

  return {plans, errorMessage, loadPlans};
};
