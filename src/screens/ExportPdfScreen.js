import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {ErrorText} from '../components/common/ErrorText';
import {DetailHeader} from '../components/common/Header';
import {Progress} from '../components/common/Progress';
import {Screen} from '../components/common/Screen';
import {RangeFields} from '../components/report/RangeFields';
import {ReportCatChips} from '../components/report/ReportCatChips';
import {ReportContent} from '../components/report/ReportContent';
import {useShareReport} from '../hooks/useShareReport';
import {selectIsPaid} from '../store/entitlement/tierSelectors';
import {selectReport} from '../store/report/reportSelectors';
import {selectToday} from '../store/runtime/runtimeSlice';
import {selectIsHistoryLoaded} from '../store/storage/storageSlice';
import {findRangeError, getRecentRange} from '../utils/report/dateRange';

const DEFAULT_DAY_COUNT = 30;

const ExportForm = ({header, initialCatId}) => {
  const {t} = useTranslation();
  const today = useSelector(selectToday);
  const [catId, setCatId] = useState(initialCatId);
  const [range, setRange] = useState(getRecentRange(today, DEFAULT_DAY_COUNT));
  const {shareReport, isBusy, fraction, errorMessage} = useShareReport();

  const rangeError = findRangeError(range, today);
  const report = useSelector(state =>
    rangeError === null && selectIsHistoryLoaded(state)
      ? selectReport(state, catId, range)
      : null,
  );

  const footer = (
    <>
      {isBusy && (
        <Progress label={t('exportPdf.building')} fraction={fraction} />
      )}
      <ErrorText message={errorMessage} />
      <Button
        label={t('exportPdf.share')}
        icon={Share2}
        isBusy={isBusy}
        disabled={!report?.hasEntries}
        onPress={() => shareReport(catId, range)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ReportCatChips catId={catId} disabled={isBusy} onChange={setCatId} />
      <RangeFields
        range={range}
        error={rangeError}
        disabled={isBusy}
        onChange={setRange}
      />
      {rangeError === null && <ReportContent report={report} />}
    </Screen>
  );
};

export const ExportPdfScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const isPaid = useSelector(selectIsPaid);
  const header = <DetailHeader title={t('exportPdf.title')} />;

  if (isPaid) {
    return <ExportForm header={header} initialCatId={route.params.catId} />;
  }
  // A subscription can lapse while this screen is open.
  return (
    <Screen header={header}>
      <EmptyState
        icon={FileText}
        title={t('exportPdf.lockedTitle')}
        message={t('exportPdf.lockedMessage')}>
        <Button
          label={t('common.upgrade')}
          isLocked
          onPress={() => navigation.navigate('Upgrade')}
        />
      </EmptyState>
    </Screen>
  );
};
