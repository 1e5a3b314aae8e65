import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectOpenedNotificationCount} from '../store/runtime/runtimeSlice';

/** Returns to Home when a notification is tapped; its cat is already selected. */
export const useHomeOnNotification = () => {
  const navigation = useNavigation();
  const openedCount = useSelector(selectOpenedNotificationCount);
  useEffect(() => {
    if (openedCount > 0) {
      navigation.popTo('Main', {screen: 'Home'});
    }
  }, [navigation, openedCount]);
};
