import {NativeModules, Platform} from 'react-native';
import {createAppStoreBilling} from './appStoreBilling';
import {createPlayBilling} from './playBilling';

export const createBilling = ({clock}) => {
  const dependencies = {nativeBilling: NativeModules.Billing, clock};
  return Platform.OS === 'ios'
    ? createAppStoreBilling(dependencies)
    : createPlayBilling(dependencies);
};
