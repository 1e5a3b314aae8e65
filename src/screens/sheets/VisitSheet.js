import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {VisitEditor} from '../../components/entries/VisitEditor';
import {useCloseWhenDeleted} from '../../hooks/useCloseWhenDeleted';
import {useUndoToast} from '../../hooks/useUndoToast';
import {selectEntry} from '../../store/entries/entrySelectors';
import {moveEntryToCat} from '../../store/entries/entryThunks';

/** Edits a visit that is already stored. Each change is stored at once. */
export const VisitSheet = ({route}) => {
  const {isNew = false} = route.params;
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();
  // Moving the visit to another cat gives it a new id.
  const [{catId, entryId}, setReference] = useState(route.params);
  const visit = useSelector(state => selectEntry(state, catId, entryId));
  useCloseWhenDeleted(visit === null);

  const moveToCat = newCatId => {
    const movedVisit = dispatch(moveEntryToCat(entryId, newCatId));
    setReference({catId: newCatId, entryId: movedVisit.id});
    if (isNew) {
      showUndoToast(movedVisit);
    }
  };

  return (
    visit && <VisitEditor visit={visit} isNew={isNew} onChangeCat={moveToCat} />
  );
};
