import {useNavigation} from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext';
import {useToast} from '../../contexts/ToastContext';
import {useFormatter} from '../../hooks/useFormatter';
import {
  shareBackupFile,
  shareCsvFile,
  writeBackupFile,
  writeCsvFile,
} from '../../store/backup/exportThunks';
import {selectIsPaid} from '../../store/entitlement/tierSelectors';
import {selectLastBackupAt} from '../../store/settings/settingsSlice';
import {FREE_HISTORY_DAYS} from '../../utils/tiers';
import {getEpochDay} from '../../utils/time';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';
import {ExportRow} from './ExportRow';

const useLastBackupText = () => {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {formatRelativeDay} = useFormatter();
  const savedAt = useSelector(selectLastBackupAt);
  if (savedAt === null) {
    return t('backup.neverSaved');
  }
  const day = getEpochDay(savedAt, clock.getUtcOffsetMinutes(savedAt));
  return t('backup.lastSaved', {date: formatRelativeDay(day)});
};

export const BackupSection = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const isPaid = useSelector(selectIsPaid);
  const lastBackupText = useLastBackupText();

  const shareBackup = async file => {
    if (await dispatch(shareBackupFile(file))) {
      showToast({message: t('backup.saved')});
    }
  };

  return (
    <Section title={t('backup.title')}>
      <ListCard>
        <ExportRow
          icon={Download}
          title={t('backup.save')}
          detail={`${t('backup.saveDetail')}\n${lastBackupText}`}
          progressLabel={t('backup.saving')}
          writeFile={onProgress => dispatch(writeBackupFile(onProgress))}
          shareFile={shareBackup}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('restore.title')}
          detail={t('restore.detail')}
          onPress={() => navigation.navigate('Restore')}
        />
        <ExportRow
          icon={FileSpreadsheet}
          title={t('backup.exportCsv')}
          detail={
            isPaid
              ? t('backup.csvDetail')
              : t('backup.csvDetailFree', {count: FREE_HISTORY_DAYS})
          }
          progressLabel={t('backup.exporting')}
          writeFile={onProgress => dispatch(writeCsvFile(onProgress))}
          shareFile={file => dispatch(shareCsvFile(file))}
        />
      </ListCard>
    </Section>
  );
};
