import {Vibration} from 'react-native';

export const createVibration = () => ({
  vibrate: () => Vibration.vibrate(),
});
