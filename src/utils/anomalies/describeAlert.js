import {t} from '../../languages/i18n';
import {describeAnomaly} from './describeAnomaly';

const SEVERITIES = {straining: 'emergency', no_pee: 'danger', blood: 'danger'};

export const getSeverity = finding => SEVERITIES[finding.type] ?? 'warning';

/**
 * The text of a card on Home. `finding` has the current figures; `anomaly`, which
 * straining lacks, has the onset of the whole episode.
 */
export const describeAlert = ({cat, finding, anomaly}, formatter) => {
  const severity = getSeverity(finding);
  const description = describeAnomaly(finding, cat.name, formatter);
  const advice = t([
    `alerts.advice.${finding.type}`,
    `alerts.advice.${severity}`,
  ]);
  const earlierOnset =
    anomaly?.onsetDay < finding.onsetDay &&
    t('alerts.earlierOnset', {date: formatter.formatDay(anomaly.onsetDay)});
  return {
    severity,
    title: description.title,
    message: [description.finding, earlierOnset, advice]
      .filter(Boolean)
      .join(' '),
    // Without the figures, which would have it spoken again after each tap.
    announcement: `${description.title}. ${advice}`,
  };
};
