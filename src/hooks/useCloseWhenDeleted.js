import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Closes an entry's screen after an undo, a delete or another member's delete. */
export const useCloseWhenDeleted = isDeleted => {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.goBack();
      }
    }, [isDeleted, navigation]),
  );
};
