import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {useConfirmation} from '../../contexts/ConfirmContext';
import {deleteEntry} from '../../store/entries/entryThunks';
import {theme} from '../../styles/theme';
import {Button} from '../common/Button';
import {Row} from '../common/Row';

/** An entry sheet's Save button, with Delete for an `entryId` unless `isNew`. */
export const EntryActions = ({entryId, isNew = false, canSave, onSave}) => {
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
      dispatch(deleteEntry(entryId));
    }
  };

  return (
    <Row>
      {entryId && !isNew && (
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
        // A screen reader cannot reach the toast's Undo in five seconds.
        accessibilityActions={
          isNew ? [{name: 'undo', label: t('common.undo')}] : []
        }
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'undo' && dispatch(deleteEntry(entryId))
        }
        style={styles.saveButton}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  deleteButton: {paddingHorizontal: theme.spacing.screen},
  saveButton: {flex: 1},
});
