import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Banner} from '../common/Banner';
import {EmptyState} from '../common/EmptyState';

/** Asks for a file. `errorMessage` says why the last one was refused. */
export const RestoreIntro = ({errorMessage}) => {
  const {t} = useTranslation();
  useAnnouncement(errorMessage);
  return (
    <>
      {errorMessage && (
        <Banner
          severity="danger"
          icon={TriangleAlert}
          title={t('restore.refusedTitle')}
          message={errorMessage}
        />
      )}
      <EmptyState
        icon={ArchiveRestore}
        title={t('restore.introTitle')}
        message={t('restore.introMessage')}
      />
    </>
  );
};
