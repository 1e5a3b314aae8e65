import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {AlertCards} from '../components/alerts/AlertCards';
import {CatSelector} from '../components/cats/CatSelector';
import {NoCats} from '../components/cats/NoCats';
import {HeaderLink, TabHeader} from '../components/common/Header';
import {Row} from '../components/common/Row';
import {Screen} from '../components/common/Screen';
import {SharingEndedBanner} from '../components/family/SharingEndedBanner';
import {SyncBanner} from '../components/family/SyncBanner';
import {LogPanel} from '../components/home/LogPanel';
import {ReadOnlyBanner} from '../components/home/ReadOnlyBanner';
import {RenewalFish} from '../components/home/RenewalFish';
import {TimerTiles} from '../components/home/TimerTiles';
import {TodaySummary} from '../components/home/TodaySummary';
import {UnassignedLink} from '../components/home/UnassignedLink';
import {StorageBanners} from '../components/storage/StorageBanners';
import {useScrollToNewAlert} from '../hooks/useScrollToNewAlert';
import {
  selectIsUnknownCatSelected,
  selectSelectedCat,
} from '../store/cats/catSelection';
import {selectHasHiddenRedTimer} from '../store/timers/timerSelectors';

export const HomeScreen = ({navigation}) => {
  const {t} = useTranslation();
  const selectedCat = useSelector(selectSelectedCat);
  const isUnknownCatSelected = useSelector(selectIsUnknownCatSelected);
  const hasHiddenRedTimer = useSelector(selectHasHiddenRedTimer);
  const scrollRef = useScrollToNewAlert();

  if (!selectedCat) {
    return (
      <Screen
        isTab
        scrollRef={scrollRef}
        header={<TabHeader title={t('common.tabs.Home')} />}>
        <StorageBanners />
        <SyncBanner />
        <NoCats />
      </Screen>
    );
  }

  const cat = isUnknownCatSelected ? null : selectedCat;
  const header = (
    <TabHeader
      action={
        <HeaderLink
          label={t('common.tabs.Calendar')}
          trailingIcon={ChevronRight}
          onPress={() => navigation.navigate('Calendar')}
        />
      }>
      <Row style={styles.catHeader}>
        <CatSelector cat={cat} isForLogging hasRedBadge={hasHiddenRedTimer} />
        <RenewalFish />
      </Row>
    </TabHeader>
  );

  return (
    <Screen
      isTab
      scrollRef={scrollRef}
      header={header}
      footer={<LogPanel cat={cat} />}>
      <AlertCards />
      <StorageBanners />
      <UnassignedLink />
      <SyncBanner />
      <SharingEndedBanner />
      <TimerTiles selectedCatId={cat?.id} />
      <ReadOnlyBanner />
      {cat && <TodaySummary cat={cat} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  catHeader: {flex: 1, columnGap: 0},
});
