import {useDispatch} from 'react-redux';
import {logVisitByTap} from '../store/entries/entryThunks';
import {getKindFields} from '../utils/entries';
import {useUndoToast} from './useUndoToast';

/**
 * Returns `logVisit(kind, fields)`, which stores the visit, offers undo, and
 * opens its sheet through `openRoute(name, params)`.
 */
export const useLogVisit = openRoute => {
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();

  return async (kind, fields) => {
    const visit = await dispatch(
      logVisitByTap({...fields, ...getKindFields(kind)}),
    );
    if (visit) {
      showUndoToast(visit);
      openRoute('VisitSheet', {
        catId: visit.catId,
        entryId: visit.id,
        isNew: true,
      });
    }
  };
};
