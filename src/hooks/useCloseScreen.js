import {useNavigation} from '@react-navigation/native';

/**
 * Returns `closeScreen()` for use after an await. By then the user may have gone
 * back, and a plain `goBack` would close the screen underneath.
 */
export const useCloseScreen = () => {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};
