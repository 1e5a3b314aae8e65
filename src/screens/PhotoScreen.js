import Camera from 'lucide-react-native/icons/camera';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {DetailHeader} from '../components/common/Header';
import {Screen} from '../components/common/Screen';
import {PhotoButtons} from '../components/photos/PhotoButtons';
import {useConfirmation} from '../contexts/ConfirmContext';
import {useCloseScreen} from '../hooks/useCloseScreen';
import {useCloseWhenDeleted} from '../hooks/useCloseWhenDeleted';
import {usePhotoUri} from '../hooks/usePhotoUri';
import {selectIsInHousehold} from '../store/account/accountSlice';
import {selectEntry} from '../store/entries/entrySelectors';
import {editEntry} from '../store/entries/entryThunks';
import {photosRequested} from '../store/photos/photosSlice';
import {storePhoto} from '../store/photos/photoThunks';

/** Adds, shows or removes the photo of one visit. */
export const PhotoScreen = ({route}) => {
  const {catId, entryId} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const askConfirmation = useConfirmation();
  const closeScreen = useCloseScreen();
  const visit = useSelector(state => selectEntry(state, catId, entryId));
  const photoId = visit?.photoId;
  const uri = usePhotoUri(photoId);
  const isInHousehold = useSelector(selectIsInHousehold);
  // In a household, a photo that this phone lacks may be another member's.
  const canRemove = Boolean(uri) || !isInHousehold;
  useCloseWhenDeleted(visit === null);

  // The user's other phone may have uploaded it since the server was last asked.
  useEffect(() => {
    if (photoId && !uri) {
      dispatch(photosRequested([photoId]));
    }
  }, [dispatch, photoId, uri]);

  const setPhotoId = newPhotoId => {
    dispatch(editEntry(entryId, {photoId: newPhotoId}));
    closeScreen();
  };
  const attachPhoto = async pickedUri =>
    setPhotoId(await dispatch(storePhoto(pickedUri)));
  const confirmRemoval = async () => {
    const isConfirmed = await askConfirmation({
      title: t('photo.removeTitle'),
      message: t('photo.removeMessage'),
      confirmLabel: t('photo.removeConfirm'),
    });
    if (isConfirmed) {
      setPhotoId(null);
    }
  };

  const footer = photoId ? (
    canRemove && (
      <Button
        variant="dangerLink"
        label={t('photo.remove')}
        onPress={confirmRemoval}
      />
    )
  ) : (
    <PhotoButtons onPick={attachPhoto} />
  );
  const emptyKey = photoId ? 'missing' : 'empty';

  return (
    <Screen header={<DetailHeader title={t('photo.title')} />} footer={footer}>
      {uri ? (
        <Image
          alt={t('photo.title')}
          source={{uri}}
          resizeMode="contain"
          style={styles.photo}
        />
      ) : (
        <EmptyState
          icon={Camera}
          title={t(`photo.${emptyKey}Title`)}
          message={t(`photo.${emptyKey}Message`)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  photo: {flex: 1},
});
