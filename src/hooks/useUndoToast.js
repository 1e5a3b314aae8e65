import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useToast} from '../contexts/ToastContext';
import {selectCatsById} from '../store/cats/catsSlice';
import {deleteEntry} from '../store/entries/entryThunks';

/** Returns `showUndoToast(entry)`, which shows the toast for a new entry. */
export const useUndoToast = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const catsById = useSelector(selectCatsById);

  return entry =>
    showToast({
      message: t(`entry.logged.${entry.kind ?? 'weight'}`, {
        name: catsById[entry.catId]?.name ?? t('entry.anUnknownCat'),
      }),
      action: {
        label: t('common.undo'),
        onPress: () => {
          dispatch(deleteEntry(entry.id));
          showToast({message: t('entry.undone')});
        },
      },
    });
};
