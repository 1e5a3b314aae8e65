import {useTranslation} from 'react-i18next';
import {useServices} from '../contexts/ServicesContext';
import {useToast} from '../contexts/ToastContext';

/** Opens pages outside the app, and says so when the phone cannot. */
export const useExternalLinks = () => {
  const {t} = useTranslation();
  const {apiClient, billing, links} = useServices();
  const showToast = useToast();
  const reportFailure = () =>
    showToast({message: t('errors.linkFailed'), isError: true});

  return {
    openManagement: () => billing.openManagement().catch(reportFailure),
    openPage: page =>
      links.openUrl(apiClient.getPageUrl(page)).catch(reportFailure),
  };
};
