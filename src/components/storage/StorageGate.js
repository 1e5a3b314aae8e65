import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext';
import {openStorage} from '../../store/storage/loadThunks';
import {selectStorageStatus} from '../../store/storage/storageSlice';
import {subscribeToDevice} from '../../store/subscribeToDevice';
import {theme} from '../../styles/theme';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {Screen} from '../common/Screen';

/** Opens storage, and renders `children` only once that has succeeded. */
export const StorageGate = ({children}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {splashScreen} = useServices();
  const status = useSelector(selectStorageStatus);

  useEffect(() => {
    dispatch(openStorage()).then(() => splashScreen.hide());
  }, [dispatch, splashScreen]);

  useEffect(() => {
    if (status === 'open') {
      return dispatch(subscribeToDevice());
    }
  }, [dispatch, status]);

  if (status === 'open') {
    return children;
  }
  return (
    <Screen>
      {status === 'opening' ? (
        <ActivityIndicator
          aria-label={t('storage.opening')}
          color={theme.colors.accent}
          style={styles.spinner}
        />
      ) : (
        <EmptyState
          icon={TriangleAlert}
          title={t(`storage.${status}Title`)}
          message={t(`storage.${status}Message`)}>
          <Button
            label={t('common.tryAgain')}
            onPress={() => dispatch(openStorage())}
          />
        </EmptyState>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  spinner: {flex: 1},
});
