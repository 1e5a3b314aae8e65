import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {useConfirmation} from '../../contexts/ConfirmContext';
import {deleteEntry} from '../../store/entries/entryThunks';
import {theme} from '../../styles/theme';
import {Button} from '../common/Button';
import {Row} from '../common/Row';

/** An entry sheet's Save button, with Delete when `deletableId` names the entry. */
export const EntryActions = ({deletableId, canSave, onSave}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const askConfirmation = useConfirmation();

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('entry.deleteTitle'),
      message: t('entry.deleteMessage'),
      confirmLabel: t('entry.deleteConfirm'),
    });
    if (isConfirmed) {
      dispatch(deleteEntry(deletableId));
    }
  };

  return (
    <Row>
      {deletableId && (
        <Button
          variant="dangerLink"
          label={t('common.delete')}
          onPress={confirmDeletion}
          style={styles.deleteButton}
        />
      )}
      <Button
        label={t('common.save')}
        disabled={!canSave}
        onPress={onSave}
        style={styles.saveButton}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  deleteButton: {paddingHorizontal: theme.spacing.screen},
  saveButton: {flex: 1},
});
