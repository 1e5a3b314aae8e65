import {useTranslation} from 'react-i18next';
import {BackupSummary} from '../components/backup/BackupSummary';
import {RestoreIntro} from '../components/backup/RestoreIntro';
import {Button} from '../components/common/Button';
import {ErrorText} from '../components/common/ErrorText';
import {DetailHeader} from '../components/common/Header';
import {Progress} from '../components/common/Progress';
import {Screen} from '../components/common/Screen';
import {useRestore} from '../hooks/useRestore';

export const RestoreScreen = () => {
  const {t} = useTranslation();
  const {backup, progress, errorMessage, chooseFile, confirmRestore} =
    useRestore();

  const actions = backup ? (
    <>
      <ErrorText message={errorMessage} />
      <Button label={t('restore.confirm')} onPress={confirmRestore} />
      <Button
        variant="link"
        label={t('restore.chooseAnother')}
        onPress={chooseFile}
      />
    </>
  ) : (
    <Button label={t('restore.choose')} onPress={chooseFile} />
  );

  return (
    <Screen
      header={<DetailHeader title={t('restore.title')} />}
      footer={progress ? <Progress {...progress} /> : actions}>
      {backup ? (
        <BackupSummary backup={backup} />
      ) : (
        <RestoreIntro errorMessage={errorMessage} />
      )}
    </Screen>
  );
};
