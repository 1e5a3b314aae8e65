import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {CatChoiceRow} from '../../components/cats/CatChoiceRow';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Sheet} from '../../components/common/Sheet';
import {selectActiveCats} from '../../store/cats/catsSlice';
import {selectSoleWritableCat} from '../../store/entitlement/tierSelectors';
import {writableCatChanged} from '../../store/settings/settingsSlice';

export const WritableCatSheet = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const cats = useSelector(selectActiveCats);
  const writableCatId = useSelector(selectSoleWritableCat)?.id;
  const [selectedCatId, setSelectedCatId] = useState(writableCatId);

  const saveSelection = () => {
    if (selectedCatId !== writableCatId) {
      dispatch(writableCatChanged(selectedCatId));
    }
    navigation.goBack();
  };

  return (
    <Sheet
      title={t('cats.writableTitle')}
      footer={<Button label={t('common.save')} onPress={saveSelection} />}>
      <AppText variant="small">{t('cats.writableMessage')}</AppText>
      <View role="radiogroup">
        {cats.map(cat => (
          <CatChoiceRow
            key={cat.id}
            cat={cat}
            isSelected={cat.id === selectedCatId}
            onPress={() => setSelectedCatId(cat.id)}
          />
        ))}
      </View>
    </Sheet>
  );
};
