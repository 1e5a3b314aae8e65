import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useProgressAction} from '../../hooks/useProgressAction';
import {theme} from '../../styles/theme';
import {listExportWarnings} from '../../utils/backup/backupMessages';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {ErrorText} from '../common/ErrorText';
import {ListRow} from '../common/ListRow';
import {Progress} from '../common/Progress';

/**
 * A row that awaits `writeFile(onProgress)` and passes its result to `shareFile`.
 * A file with warnings is shared only once the user has accepted them.
 */
export const ExportRow = ({
  progressLabel,
  writeFile,
  shareFile,
  ...rowProps
}) => {
  const {t} = useTranslation();
  const {runAction, isBusy, fraction, errorMessage} =
    useProgressAction('backup.failed');
  const [warning, setWarning] = useState(null);
  useAnnouncement(warning);

  // Accepting writes the file again, so that it has what was logged meanwhile.
  const exportFile = acceptedWarning =>
    runAction(async onProgress => {
      setWarning(null);
      const file = await writeFile(onProgress);
      const fileWarning = listExportWarnings(file).join(' ');
      if (fileWarning && fileWarning !== acceptedWarning) {
        setWarning(fileWarning);
      } else {
        await shareFile(file);
      }
    });

  return (
    <View style={(isBusy || errorMessage || warning) && styles.withStatus}>
      <ListRow {...rowProps} isBusy={isBusy} onPress={() => exportFile(null)} />
      {isBusy && <Progress label={progressLabel} fraction={fraction} />}
      <ErrorText message={errorMessage} />
      {warning && (
        <Banner
          icon={TriangleAlert}
          title={t('backup.warningTitle')}
          message={warning}
          onDismiss={() => setWarning(null)}>
          <Button
            variant="link"
            label={t('backup.saveAnyway')}
            onPress={() => exportFile(warning)}
          />
        </Banner>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  withStatus: {paddingBottom: theme.spacing.medium},
});
