import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileText from 'lucide-react-native/icons/file-text';
import List from 'lucide-react-native/icons/list';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useConfirmation} from '../../contexts/ConfirmContext';
import {usePaidRoute} from '../../hooks/usePaidRoute';
import {useShareCat} from '../../hooks/useShareCat';
import {selectHouseholdId} from '../../store/account/accountSlice';
import {editCat} from '../../store/cats/catThunks';
import {selectCanAddCat} from '../../store/entitlement/tierSelectors';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';

export const CatActions = ({cat}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const shareCat = useShareCat();
  const {isLocked, openPaidRoute} = usePaidRoute();
  const canAddCat = useSelector(selectCanAddCat);
  const householdId = useSelector(selectHouseholdId);

  const setArchived = archived => {
    dispatch(editCat(cat.id, {archived}));
    navigation.goBack();
  };
  const confirmArchiving = async () => {
    const isConfirmed = await askConfirmation({
      title: t('cats.archiveTitle', {name: cat.name}),
      message: t(
        cat.householdId ? 'cats.archiveShared' : 'cats.archiveMessage',
      ),
      confirmLabel: t('cats.archiveConfirm'),
    });
    if (isConfirmed) {
      setArchived(true);
    }
  };
  const restoreCat = () =>
    canAddCat ? setArchived(false) : navigation.navigate('Upgrade');

  return (
    <ListCard>
      <ListRow
        icon={List}
        title={t('cats.history')}
        onPress={() => navigation.navigate('History', {catId: cat.id})}
      />
      <ListRow
        icon={FileText}
        title={t('exportPdf.title')}
        isLocked={isLocked}
        onPress={() => openPaidRoute('ExportPdf', {catId: cat.id})}
      />
      {cat.householdId !== householdId && (
        <ListRow
          icon={Users}
          title={t('cats.share')}
          onPress={() => shareCat(cat)}
        />
      )}
      {cat.archived ? (
        <ListRow
          icon={ArchiveRestore}
          title={t('cats.restore')}
          isLocked={!canAddCat}
          onPress={restoreCat}
        />
      ) : (
        <ListRow
          icon={Archive}
          title={t('cats.archive')}
          onPress={confirmArchiving}
        />
      )}
    </ListCard>
  );
};
