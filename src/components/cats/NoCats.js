import Cat from 'lucide-react-native/icons/cat';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../common/EmptyState';
import {AddCatButton} from './AddCatButton';

export const NoCats = () => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={Cat}
      title={t('cats.noneTitle')}
      message={t('cats.noneMessage')}>
      <AddCatButton />
    </EmptyState>
  );
};
