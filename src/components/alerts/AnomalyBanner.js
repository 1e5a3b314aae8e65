import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {anomalyDismissed} from '../../store/anomalies/anomaliesSlice';
import {getSeverity} from '../../utils/anomalies/describeAlert';
import {Button} from '../common/Button';
import {AlertCard} from './AlertCard';

/** Shows the first of `alerts`, with a button that counts and shows the others. */
export const AnomalyBanner = ({alerts}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [isExpanded, setIsExpanded] = useState(false);
  const otherCount = alerts.length - 1;
  const visibleAlerts = isExpanded ? alerts : alerts.slice(0, 1);
  const urgentCount = alerts
    .slice(visibleAlerts.length)
    .filter(({finding}) => getSeverity(finding) === 'danger').length;
  const expandKey = urgentCount > 0 ? 'showUrgentOthers' : 'showOthers';

  const dismissAlert = ({cat, finding: {anomalyId, entryIds}}) =>
    dispatch(anomalyDismissed({catId: cat.id, anomalyId, entryIds}));

  return visibleAlerts.map((alert, index) => (
    <AlertCard
      key={alert.anomaly.id}
      alert={alert}
      onDismiss={() => dismissAlert(alert)}>
      {index === 0 && otherCount > 0 && (
        <Button
          variant={urgentCount > 0 ? 'dangerLink' : 'link'}
          label={
            isExpanded
              ? t('alerts.hideOthers')
              : t(`alerts.${expandKey}`, {count: otherCount, urgentCount})
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </AlertCard>
  ));
};
