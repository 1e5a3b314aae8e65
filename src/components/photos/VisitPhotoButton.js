import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {usePaidRoute} from '../../hooks/usePaidRoute';
import {usePhotoUri} from '../../hooks/usePhotoUri';
import {theme} from '../../styles/theme';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

/** Adding a photo is paid. A photo that is already there opens on every tier. */
export const VisitPhotoButton = ({visit}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLocked, openPaidRoute} = usePaidRoute();
  const uri = usePhotoUri(visit.photoId);

  const hasPhoto = visit.photoId !== null;
  const showsLock = isLocked && !hasPhoto;
  const openRoute = hasPhoto ? navigation.navigate : openPaidRoute;

  return (
    <Touchable
      aria-label={t(hasPhoto ? 'photo.open' : 'photo.add')}
      accessibilityHint={showsLock ? t('common.paidFeature') : undefined}
      onPress={() =>
        openRoute('Photo', {catId: visit.catId, entryId: visit.id})
      }
      style={styles.button}>
      {uri ? (
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon glyph={hasPhoto ? ImageIcon : Camera} size={22} />
      )}
      {showsLock && (
        <View style={styles.lock}>
          <Icon glyph={Lock} tone="muted" size={12} />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: 50,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.control,
  },
  lock: {position: 'absolute', top: 2, end: 2},
});
