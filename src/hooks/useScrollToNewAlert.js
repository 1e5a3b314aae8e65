import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {
  selectBannerAlerts,
  selectStrainingAlerts,
} from '../store/anomalies/alertSelectors';

const selectAlertCount = state =>
  selectStrainingAlerts(state).length + selectBannerAlerts(state).length;

/** Returns the ref of a ScrollView that scrolls to its top on each new alert. */
export const useScrollToNewAlert = () => {
  const scrollRef = useRef(null);
  const alertCount = useSelector(selectAlertCount);
  const previousAlertCount = useRef(alertCount);
  useEffect(() => {
    if (alertCount > previousAlertCount.current) {
      scrollRef.current.scrollTo({y: 0, animated: false});
    }
    previousAlertCount.current = alertCount;
  }, [alertCount]);
  return scrollRef;
};
