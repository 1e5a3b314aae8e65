import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectIsPaid} from '../store/entitlement/tierSelectors';

/** On the free tier `openPaidRoute` opens Upgrade, with the route as `nextRoute`. */
export const usePaidRoute = () => {
  const navigation = useNavigation();
  const isPaid = useSelector(selectIsPaid);
  const openPaidRoute = (name, params) =>
    isPaid
      ? navigation.navigate(name, params)
      : navigation.navigate('Upgrade', {nextRoute: {name, params}});
  return {isLocked: !isPaid, openPaidRoute};
};
