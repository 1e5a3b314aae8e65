import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {createHousehold} from '../../store/account/householdThunks';
import {selectAllCats} from '../../store/cats/catsSlice';
import {selectIsPaid} from '../../store/entitlement/tierSelectors';
import {toggleValue} from '../../utils/toggleValue';
import {CatChoiceRow} from '../cats/CatChoiceRow';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {ErrorText} from '../common/ErrorText';

export const CreateCard = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const cats = useSelector(selectAllCats);
  const isPaid = useSelector(selectIsPaid);
  const [sharedCatIds, setSharedCatIds] = useState(cats.map(cat => cat.id));
  const {runAction, isBusy, errorMessage} = useAsyncAction();

  const startHousehold = () =>
    isPaid
      ? runAction(() => dispatch(createHousehold(sharedCatIds)))
      : navigation.navigate('Upgrade');

  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t('family.createTitle')}
      </AppText>
      {cats.length > 0 && (
        <AppText variant="small">{t('family.createExplanation')}</AppText>
      )}
      <View>
        {cats.map(cat => (
          <CatChoiceRow
            key={cat.id}
            role="checkbox"
            cat={cat}
            detail={cat.archived ? t('cats.archived') : undefined}
            isSelected={sharedCatIds.includes(cat.id)}
            onPress={() => setSharedCatIds(toggleValue(sharedCatIds, cat.id))}
          />
        ))}
      </View>
      <ErrorText message={errorMessage} />
      <Button
        label={t('family.create')}
        isLocked={!isPaid}
        isBusy={isBusy}
        onPress={startHousehold}
      />
    </Card>
  );
};
