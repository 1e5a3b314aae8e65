import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useAuthorName} from '../../hooks/useAuthorName';
import {useEntryTime} from '../../hooks/useEntryTime';
import {selectEntriesForDays} from '../../store/entries/entrySelectors';
import {deleteEntry} from '../../store/entries/entryThunks';
import {findDuplicateVisit} from '../../utils/duplicateVisit';
import {getKindLabel} from '../../utils/entryLabels';
import {getEntryDay} from '../../utils/time';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';

/** Says when another member has just logged what looks like the same `visit`. */
export const DuplicateWarning = ({visit}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const day = getEntryDay(visit);
  const nearbyEntries = useSelector(state =>
    selectEntriesForDays(state, visit.catId, day - 1, day + 1),
  );
  const duplicate = findDuplicateVisit(visit, nearbyEntries);
  const time = useEntryTime(duplicate ?? visit);
  const authorName = useAuthorName(duplicate ?? visit);

  if (!duplicate || !authorName) {
    return null;
  }
  return (
    <Banner
      icon={Users}
      title={t('entry.duplicateTitle')}
      message={t('entry.duplicateMessage', {
        name: authorName,
        kind: getKindLabel(duplicate),
        time,
      })}>
      <Button
        variant="link"
        label={t('entry.undoMine')}
        onPress={() => dispatch(deleteEntry(visit.id))}
      />
    </Banner>
  );
};
