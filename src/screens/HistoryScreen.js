import {FlashList} from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import List from 'lucide-react-native/icons/list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {DetailHeader} from '../components/common/Header';
import {Screen} from '../components/common/Screen';
import {HistoryBanners} from '../components/history/HistoryBanners';
import {HistoryRow} from '../components/history/HistoryRow';
import {SymptomFilter} from '../components/history/SymptomFilter';
import {usePaidRoute} from '../hooks/usePaidRoute';
import {
  selectHistory,
  selectIsHistoryPartial,
} from '../store/calendar/historySelectors';
import {selectCat} from '../store/cats/catsSlice';
import {theme} from '../styles/theme';

// Scroll anchoring would push a banner that appears later above the viewport.
const SCROLL_ANCHORING = {disabled: true};

const renderRow = ({item}) => <HistoryRow row={item} />;
const getRowKey = row => row.key;
const getRowType = row => row.type;

export const HistoryScreen = ({route}) => {
  const {catId} = route.params;
  const {t} = useTranslation();
  const {isLocked, openPaidRoute} = usePaidRoute();
  const [symptom, setSymptom] = useState(null);
  const cat = useSelector(state => selectCat(state, catId));
  const isLoading = useSelector(selectIsHistoryPartial);
  const {rows, summary} = useSelector(state =>
    selectHistory(state, catId, symptom),
  );

  const header = (
    <DetailHeader
      title={t('history.title', {name: cat.name})}
      action={
        <Button
          variant="link"
          label={t('history.pdf')}
          aria-label={t('exportPdf.title')}
          icon={FileText}
          isLocked={isLocked}
          onPress={() => openPaidRoute('ExportPdf', {catId})}
          style={styles.exportButton}
        />
      }
    />
  );
  const emptyState = (
    <EmptyState
      icon={List}
      title={t(symptom ? 'history.noMatchTitle' : 'history.emptyTitle')}
      message={t(symptom ? 'history.noMatchMessage' : 'history.emptyMessage')}
    />
  );

  return (
    <Screen scrolls={false} header={header}>
      <SymptomFilter symptom={symptom} onChange={setSymptom} />
      <FlashList
        // A new filter remounts the list, so that it starts at the summary.
        key={symptom}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <HistoryBanners catId={catId} symptom={symptom} summary={summary} />
        }
        ListEmptyComponent={isLoading ? null : emptyState}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  exportButton: {paddingEnd: theme.spacing.small},
  list: {
    paddingHorizontal: theme.spacing.screen,
    paddingBottom: theme.spacing.screen,
  },
});
