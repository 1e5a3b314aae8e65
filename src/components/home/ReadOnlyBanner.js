import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectActiveCats} from '../../store/cats/catsSlice';
import {selectSoleWritableCat} from '../../store/entitlement/tierSelectors';
import {selectHasChangedWritableCat} from '../../store/settings/settingsSlice';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';

export const ReadOnlyBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const cats = useSelector(selectActiveCats);
  const writableCat = useSelector(selectSoleWritableCat);
  const hasChangedWritableCat = useSelector(selectHasChangedWritableCat);

  if (!writableCat) {
    return null;
  }
  const names = cats.filter(cat => cat !== writableCat).map(cat => cat.name);
  return (
    <Banner
      severity="neutral"
      icon={Lock}
      title={t('home.readOnlyTitle', {name: writableCat.name})}
      message={t('home.readOnlyMessage', {
        names: names.join(', '),
        count: names.length,
      })}>
      <Button
        variant="link"
        label={t('common.upgrade')}
        onPress={() => navigation.navigate('Upgrade')}
      />
      {!hasChangedWritableCat && (
        <Button
          variant="link"
          label={t('home.changeWritableCat')}
          onPress={() => navigation.navigate('WritableCatSheet')}
        />
      )}
    </Banner>
  );
};
