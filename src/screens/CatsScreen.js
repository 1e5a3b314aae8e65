import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AddCatButton} from '../components/cats/AddCatButton';
import {CatList} from '../components/cats/CatList';
import {AppText} from '../components/common/AppText';
import {TabHeader} from '../components/common/Header';
import {Screen} from '../components/common/Screen';
import {Section} from '../components/common/Section';
import {selectActiveCats, selectAllCats} from '../store/cats/catsSlice';

export const CatsScreen = () => {
  const {t} = useTranslation();
  const activeCats = useSelector(selectActiveCats);
  const archivedCats = useSelector(selectAllCats).filter(cat => cat.archived);

  return (
    <Screen
      isTab
      header={<TabHeader title={t('common.tabs.Cats')} />}
      footer={<AddCatButton />}>
      {activeCats.length > 0 ? (
        <CatList cats={activeCats} />
      ) : (
        <AppText variant="small">{t('cats.noneMessage')}</AppText>
      )}
      {archivedCats.length > 0 && (
        <Section title={t('cats.archived')}>
          <CatList cats={archivedCats} />
        </Section>
      )}
    </Screen>
  );
};
