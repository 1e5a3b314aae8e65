import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useToast} from '../contexts/ToastContext';
import {selectCatsById} from '../store/cats/catsSlice';
import {deleteEntry, logVisitByTap} from '../store/entries/entryThunks';
import {getKindFields} from '../utils/entries';

/** Returns `offerUndo(entry)`, which shows the toast for a new entry. */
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

/**
 * Returns `logVisit(kind, fields)`, which stores the visit, offers undo, and
 * opens its sheet through `openRoute(name, params)`.
 */
export const useLogVisit = openRoute => {
  const dispatch = useDispatch();
  const offerUndo = useUndoToast();

  return async (kind, fields) => {
    const visit = await dispatch(
      logVisitByTap({...fields, ...getKindFields(kind)}),
    );
    if (visit) {
      offerUndo(visit);
      openRoute('VisitSheet', {
        catId: visit.catId,
        entryId: visit.id,
        isNew: true,
      });
    }
  };
};
