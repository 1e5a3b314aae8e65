import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Sends Android's back button to `onBack`, if given, while the screen has focus. */
export const useHardwareBack = onBack =>
  useFocusEffect(
    useCallback(() => {
      if (onBack && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            onBack();
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [onBack]),
  );
