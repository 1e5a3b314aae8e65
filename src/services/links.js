import {Linking} from 'react-native';

export const createLinks = () => ({
  openUrl: url => Linking.openURL(url),
});
