import {useSelector} from 'react-redux';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatter} from '../../hooks/useFormatter';
import {
  selectBannerAlerts,
  selectStrainingAlerts,
} from '../../store/anomalies/alertSelectors';
import {describeAlert} from '../../utils/anomalies/describeAlert';
import {AlertCard} from './AlertCard';
import {AnomalyBanner} from './AnomalyBanner';

/** The alerts of all active cats. It usually renders nothing. */
export const AlertCards = () => {
  const formatter = useFormatter();
  const strainingAlerts = useSelector(selectStrainingAlerts);
  const bannerAlerts = useSelector(selectBannerAlerts);
  // One text for all cards, because a second announcement interrupts the first.
  useAnnouncement(
    [...strainingAlerts, ...bannerAlerts.slice(0, 1)]
      .map(alert => describeAlert(alert, formatter).announcement)
      .join(' '),
  );
  return (
    <>
      {strainingAlerts.map(alert => (
        <AlertCard key={alert.cat.id} alert={alert} />
      ))}
      {bannerAlerts.length > 0 && <AnomalyBanner alerts={bannerAlerts} />}
    </>
  );
};
