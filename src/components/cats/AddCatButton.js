import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {usePaidRoute} from '../../hooks/usePaidRoute';
import {selectCanAddCat} from '../../store/entitlement/tierSelectors';
import {Button} from '../common/Button';

export const AddCatButton = ({variant}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openPaidRoute} = usePaidRoute();
  const canAddCat = useSelector(selectCanAddCat);
  const openRoute = canAddCat ? navigation.navigate : openPaidRoute;
  return (
    <Button
      variant={variant}
      icon={Plus}
      label={t('cats.add')}
      isLocked={!canAddCat}
      onPress={() => openRoute('CatForm')}
    />
  );
};
