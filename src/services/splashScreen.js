import BootSplash from 'react-native-bootsplash';

export const createSplashScreen = () => ({
  hide: () => BootSplash.hide({fade: true}),
});
