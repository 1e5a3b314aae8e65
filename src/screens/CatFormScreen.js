import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CatActions} from '../components/cats/CatActions';
import {CatFields} from '../components/cats/CatFields';
import {Button} from '../components/common/Button';
import {DetailHeader} from '../components/common/Header';
import {Screen} from '../components/common/Screen';
import {useCatForm} from '../hooks/useCatForm';
import {useDiscardGuard} from '../hooks/useDiscardGuard';
import {selectCat} from '../store/cats/catsSlice';

/** Edits the cat `catId`, or without one adds a cat. */
export const CatFormScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const cat = useSelector(state => selectCat(state, route.params?.catId));
  const form = useCatForm(cat);
  useDiscardGuard(form.hasUnsavedInput);

  useEffect(() => {
    if (form.isSaved) {
      navigation.goBack();
    }
  }, [form.isSaved, navigation]);

  return (
    <Screen
      header={<DetailHeader title={t(cat ? 'cats.edit' : 'cats.new')} />}
      footer={
        <Button
          label={t(cat ? 'common.save' : 'cats.add')}
          isBusy={form.isBusy}
          onPress={form.submitForm}
        />
      }>
      <CatFields form={form} />
      {cat && <CatActions cat={cat} />}
    </Screen>
  );
};
