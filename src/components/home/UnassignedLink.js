import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectUnassignedEntries} from '../../store/cats/catSelection';
import {needsVet} from '../../utils/entries';
import {SummaryLink} from './SummaryLink';

export const UnassignedLink = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entries = useSelector(selectUnassignedEntries);
  const isAlarming = entries.some(needsVet);
  return (
    entries.length > 0 && (
      <SummaryLink
        label={t('unassigned.count', {count: entries.length})}
        value={t(isAlarming ? 'unassigned.needsVet' : 'unassigned.assign')}
        isAlarming={isAlarming}
        onPress={() => navigation.navigate('Unassigned')}
      />
    )
  );
};
