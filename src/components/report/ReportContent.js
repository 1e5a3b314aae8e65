import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../common/EmptyState';
import {Progress} from '../common/Progress';
import {ReportPreview} from './ReportPreview';
import {IncompleteWarning} from './ReportWarnings';

/** The preview, or why there is none. `report` is null while history loads. */
export const ReportContent = ({report}) => {
  const {t} = useTranslation();
  if (report === null) {
    return <Progress label={t('calendar.loading')} />;
  }
  return (
    <>
      {!report.isHistoryComplete && <IncompleteWarning />}
      {report.hasEntries ? (
        <ReportPreview report={report} />
      ) : (
        <EmptyState
          icon={CalendarOff}
          title={t('exportPdf.emptyTitle')}
          message={t('exportPdf.emptyMessage', {name: report.cat.name})}
        />
      )}
    </>
  );
};
