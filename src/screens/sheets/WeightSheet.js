import {useSelector} from 'react-redux';
import {WeightEditor} from '../../components/entries/WeightEditor';
import {useCloseWhenDeleted} from '../../hooks/useCloseWhenDeleted';
import {selectEntry} from '../../store/entries/entrySelectors';

/** Edits the weight `entryId`, or without one adds a weight at `time` or now. */
export const WeightSheet = ({route}) => {
  const {catId, entryId, time} = route.params;
  const weight = useSelector(
    state => entryId && selectEntry(state, catId, entryId),
  );
  const isDeleted = weight === null;
  useCloseWhenDeleted(isDeleted);

  return isDeleted ? null : (
    <WeightEditor catId={catId} weight={weight} initialTime={weight ?? time} />
  );
};
