import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useShareCat} from '../../hooks/useShareCat';
import {selectActiveCats} from '../../store/cats/catsSlice';
import {CatAvatar} from '../cats/CatAvatar';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';

export const PrivateCats = () => {
  const {t} = useTranslation();
  const shareCat = useShareCat();
  const cats = useSelector(selectActiveCats).filter(cat => !cat.householdId);
  return (
    cats.length > 0 && (
      <Section title={t('family.privateCats')}>
        <ListCard>
          {cats.map(cat => (
            <ListRow
              key={cat.id}
              leading={<CatAvatar cat={cat} />}
              title={cat.name}
              detail={t('cats.share')}
              onPress={() => shareCat(cat)}
            />
          ))}
        </ListCard>
      </Section>
    )
  );
};
