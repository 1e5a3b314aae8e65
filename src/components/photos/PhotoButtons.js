import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {theme} from '../../styles/theme';
import {Button} from '../common/Button';
import {ErrorText} from '../common/ErrorText';
import {Row} from '../common/Row';

/** Calls `onPick(uri)` with a resized photo. Without `onRemove` there is no Remove. */
export const PhotoButtons = ({onPick, onRemove}) => {
  const {t} = useTranslation();
  const {imagePicker} = useServices();
  const {runAction, isBusy, errorMessage} = useAsyncAction('photo.failed');

  const pickPhoto = source =>
    runAction(async () => {
      const photo = await imagePicker.pickPhoto(source);
      if (photo) {
        await onPick(photo.uri);
      }
    });

  return (
    <>
      <Row wraps style={styles.buttons}>
        <Button
          variant="link"
          icon={Camera}
          label={t('photo.take')}
          disabled={isBusy}
          onPress={() => pickPhoto('camera')}
        />
        <Button
          variant="link"
          icon={ImageIcon}
          label={t('photo.choose')}
          disabled={isBusy}
          onPress={() => pickPhoto('library')}
        />
        {onRemove && (
          <Button
            variant="dangerLink"
            label={t('photo.remove')}
            onPress={onRemove}
          />
        )}
      </Row>
      <ErrorText message={errorMessage} />
    </>
  );
};

const styles = StyleSheet.create({
  buttons: {
    justifyContent: 'center',
    columnGap: theme.spacing.sheet,
    rowGap: 0,
  },
});
