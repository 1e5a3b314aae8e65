import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {BackupSection} from '../components/backup/BackupSection';
import {Card, ListCard} from '../components/common/Card';
import {TabHeader} from '../components/common/Header';
import {ListRow} from '../components/common/ListRow';
import {Screen} from '../components/common/Screen';
import {Section} from '../components/common/Section';
import {AccountSection} from '../components/settings/AccountSection';
import {DeleteAccountRow} from '../components/settings/DeleteAccountRow';
import {Disclaimer} from '../components/settings/Disclaimer';
import {NotificationStatus} from '../components/settings/NotificationStatus';
import {useExternalLinks} from '../hooks/useExternalLinks';

export const SettingsScreen = () => {
  const {t} = useTranslation();
  const {openPage} = useExternalLinks();
  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.Settings')} />}>
      <NotificationStatus />
      <AccountSection />
      <BackupSection />
      <Section title={t('settings.about')}>
        <Card>
          <Disclaimer />
        </Card>
        <ListCard>
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacy')}
            onPress={() => openPage('privacy')}
          />
          <ListRow
            icon={FileText}
            title={t('settings.terms')}
            onPress={() => openPage('terms')}
          />
        </ListCard>
      </Section>
      <DeleteAccountRow />
    </Screen>
  );
};
