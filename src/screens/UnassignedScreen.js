import {FlashList} from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../components/common/AppText';
import {EmptyState} from '../components/common/EmptyState';
import {DetailHeader} from '../components/common/Header';
import {Screen} from '../components/common/Screen';
import {UnassignedCard} from '../components/entries/UnassignedCard';
import {
  selectUnassignedEntries,
  UNASSIGNED_DAY_COUNT,
} from '../store/cats/catSelection';
import {theme} from '../styles/theme';

const renderVisit = ({item}) => <UnassignedCard visit={item} />;

export const UnassignedScreen = () => {
  const {t} = useTranslation();
  const visits = useSelector(selectUnassignedEntries);
  return (
    <Screen
      scrolls={visits.length === 0}
      header={<DetailHeader title={t('unassigned.title')} />}>
      {visits.length === 0 ? (
        <EmptyState
          icon={CircleCheck}
          title={t('unassigned.emptyTitle')}
          message={t('unassigned.emptyMessage')}
        />
      ) : (
        <FlashList
          data={[...visits].reverse()}
          keyExtractor={visit => visit.id}
          renderItem={renderVisit}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <AppText variant="small">
              {t('unassigned.explanation', {dayCount: UNASSIGNED_DAY_COUNT})}
            </AppText>
          }
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: theme.spacing.screen,
    paddingBottom: theme.spacing.screen,
  },
});
