import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ShadeBanner} from '../components/calendar/ShadeBanner';
import {AppText} from '../components/common/AppText';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {DetailHeader} from '../components/common/Header';
import {IconButton} from '../components/common/IconButton';
import {Progress} from '../components/common/Progress';
import {Screen} from '../components/common/Screen';
import {Section} from '../components/common/Section';
import {EntryList} from '../components/entries/EntryList';
import {StorageBanners} from '../components/storage/StorageBanners';
import {useFormatter} from '../hooks/useFormatter';
import {selectDayDetail} from '../store/calendar/calendarSelectors';
import {selectCat} from '../store/cats/catsSlice';
import {selectIsCatReadOnly} from '../store/entitlement/tierSelectors';

export const DayDetailScreen = ({route, navigation}) => {
  const {catId, day} = route.params;
  const {t} = useTranslation();
  const {formatDayWithWeekday} = useFormatter();
  const cat = useSelector(state => selectCat(state, catId));
  const isReadOnly = useSelector(state => selectIsCatReadOnly(state, catId));
  const detail = useSelector(state => selectDayDetail(state, catId, day));

  const title = formatDayWithWeekday(day);
  const openUpgrade = () => navigation.navigate('Upgrade');
  const openAddEntry = () => navigation.navigate('AddEntrySheet', {catId, day});

  if (!detail) {
    return (
      <Screen header={<DetailHeader title={title} />}>
        <EmptyState
          icon={Lock}
          title={t('dayDetail.hiddenTitle')}
          message={t('entry.hiddenByTier')}>
          <Button label={t('common.upgrade')} onPress={openUpgrade} />
        </EmptyState>
      </Screen>
    );
  }

  const {heatmapDay, entries, unknownCatEntries} = detail;
  const addButton = (
    <IconButton
      icon={isReadOnly ? Lock : Plus}
      tone="accent"
      label={t('dayDetail.addEntry')}
      accessibilityHint={isReadOnly ? t('common.paidFeature') : undefined}
      onPress={isReadOnly ? openUpgrade : openAddEntry}
    />
  );

  return (
    <Screen header={<DetailHeader title={title} action={addButton} />}>
      <StorageBanners />
      {heatmapDay ? (
        <ShadeBanner heatmapDay={heatmapDay} catName={cat.name}>
          {heatmapDay.shade === 'blank' && !isReadOnly && (
            <Button
              variant="link"
              label={t('dayDetail.logVisit')}
              onPress={openAddEntry}
            />
          )}
        </ShadeBanner>
      ) : (
        <Progress label={t('calendar.loading')} />
      )}
      {entries.length > 0 && (
        <Section title={cat.name}>
          <EntryList entries={entries} />
        </Section>
      )}
      {unknownCatEntries.length > 0 && (
        <Section title={t('entry.catUnknown')}>
          <EntryList entries={unknownCatEntries} />
          <AppText variant="caption">{t('dayDetail.unknownCatNote')}</AppText>
        </Section>
      )}
    </Screen>
  );
};
