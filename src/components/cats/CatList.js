import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsInHousehold} from '../../store/account/accountSlice';
import {selectIsCatReadOnly} from '../../store/entitlement/tierSelectors';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {CatAvatar} from './CatAvatar';

const CatRow = ({cat}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isInHousehold = useSelector(selectIsInHousehold);
  const isReadOnly = useSelector(
    state => !cat.archived && selectIsCatReadOnly(state, cat.id),
  );
  const details = [
    cat.birthYear && t('cats.born', {year: cat.birthYear}),
    isInHousehold && t(cat.householdId ? 'cats.shared' : 'cats.private'),
    isReadOnly && t('cats.readOnly'),
  ];
  return (
    <ListRow
      title={cat.name}
      detail={details.filter(Boolean).join(' · ')}
      leading={<CatAvatar cat={cat} size={44} />}
      isLocked={isReadOnly}
      onPress={() => navigation.navigate('CatForm', {catId: cat.id})}
    />
  );
};

export const CatList = ({cats}) => (
  <ListCard>
    {cats.map(cat => (
      <CatRow key={cat.id} cat={cat} />
    ))}
  </ListCard>
);
