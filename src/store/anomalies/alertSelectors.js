import {createSelector} from '@reduxjs/toolkit';
import {isDismissed} from '../../utils/anomalies/episodes';
import {ANOMALY_TYPES} from '../../utils/anomalyRules';
import {selectActiveCats} from '../cats/catsSlice';
import {findAnomaly, selectAnomaliesByCat} from './anomaliesSlice';
import {selectFindingsByCat} from './findingsSlice';

// An alert is what one card on Home shows: `{cat, finding, anomaly}`.

const selectAlerts = createSelector(
  [selectActiveCats, selectFindingsByCat],
  (cats, findingsByCat) =>
    cats.flatMap(cat =>
      (findingsByCat[cat.id] ?? []).map(finding => ({cat, finding})),
    ),
);

const isStraining = ({finding}) => finding.type === 'straining';

const compareAlerts = ({anomaly: first}, {anomaly: second}) =>
  second.detectedAt - first.detectedAt ||
  ANOMALY_TYPES.indexOf(first.type) - ANOMALY_TYPES.indexOf(second.type);

/** These have no `anomaly`: straining is neither stored nor dismissed. */
export const selectStrainingAlerts = createSelector([selectAlerts], alerts =>
  alerts.filter(isStraining),
);

/** The undismissed anomalies that still hold: newest, then most urgent, first. */
export const selectBannerAlerts = createSelector(
  [selectAlerts, selectAnomaliesByCat],
  (alerts, anomaliesByCat) =>
    alerts
      .filter(alert => !isStraining(alert))
      .map(({cat, finding}) => ({
        cat,
        finding,
        anomaly: findAnomaly(anomaliesByCat, {
          catId: cat.id,
          anomalyId: finding.anomalyId,
        }),
      }))
      // A retracted anomaly leaves the state one action before its finding.
      .filter(({finding, anomaly}) => anomaly && !isDismissed(anomaly, finding))
      .sort(compareAlerts),
);
