import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  selectHasHiddenEntries,
  selectIsHistoryPartial,
} from '../../store/calendar/historySelectors';
import {selectIsCatHistoryComplete} from '../../store/storage/storageSlice';
import {theme} from '../../styles/theme';
import {FREE_HISTORY_DAYS} from '../../utils/tiers';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Progress} from '../common/Progress';
import {StorageBanners} from '../storage/StorageBanners';
import {SymptomSummary} from './SymptomSummary';

/** The symptom's `summary`, and each reason why the list may lack entries. */
export const HistoryBanners = ({catId, symptom, summary}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLoading = useSelector(selectIsHistoryPartial);
  const hasHiddenEntries = useSelector(state =>
    selectHasHiddenEntries(state, catId),
  );
  const isFullyRead = useSelector(state =>
    selectIsCatHistoryComplete(state, catId),
  );

  return (
    <View style={styles.banners}>
      <StorageBanners />
      {isLoading && <Progress label={t('calendar.loading')} />}
      {!isLoading && summary && (
        <SymptomSummary
          symptom={symptom}
          summary={summary}
          isComplete={isFullyRead && !hasHiddenEntries}
        />
      )}
      {hasHiddenEntries && (
        <Banner
          severity="neutral"
          icon={Lock}
          title={t('history.hiddenTitle')}
          message={t('history.hiddenMessage', {dayCount: FREE_HISTORY_DAYS})}>
          <Button
            variant="link"
            label={t('common.upgrade')}
            onPress={() => navigation.navigate('Upgrade')}
          />
        </Banner>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banners: {gap: theme.spacing.medium},
});
