import {useSelector} from 'react-redux';
import {
  selectBannerAlerts,
  selectStrainingAlerts,
} from '../../store/anomalies/alertSelectors';
import {AlertCard} from './AlertCard';
import {AnomalyBanner} from './AnomalyBanner';

/** The warnings of all active cats. It usually renders nothing. */
export const AlertCards = () => {
  const strainingAlerts = useSelector(selectStrainingAlerts);
  const bannerAlerts = useSelector(selectBannerAlerts);
  return (
    <>
      {strainingAlerts.map(alert => (
        <AlertCard key={alert.cat.id} alert={alert} />
      ))}
      {bannerAlerts.length > 0 && <AnomalyBanner alerts={bannerAlerts} />}
    </>
  );
};
