import {t} from '../../languages/i18n';

const formatFrequency = ({peesPerDay, usualPeesPerDay}, {formatNumber}) => ({
  // The plural follows the rounded figure that the user sees.
  pees: t('alerts.pees', {
    count: Number(peesPerDay.toFixed(1)),
    amount: formatNumber(peesPerDay),
  }),
  usual: formatNumber(usualPeesPerDay),
});

const formatStraining = ({attemptCount, lowPeeCount, onset}, {formatTime}) => ({
  entries: [
    attemptCount > 0 && t('alerts.attempts', {count: attemptCount}),
    lowPeeCount > 0 && t('alerts.lowPees', {count: lowPeeCount}),
  ]
    .filter(Boolean)
    .join(t('alerts.conjunction')),
  time: formatTime(onset),
});

const formatWeightLoss = ({grams, highestGrams}, formatter) => ({
  weight: formatter.formatWeight(grams),
  highestWeight: formatter.formatWeight(highestGrams),
  percent: formatter.formatNumber((1 - grams / highestGrams) * 100),
});

// By type, the interpolation values for an anomaly's `figures`.
const FIGURE_FORMATTERS = {
  straining: formatStraining,
  no_pee: ({elapsedHours}) => ({hours: elapsedHours}),
  blood: ({entryCount, signs}) => ({
    count: entryCount,
    signs: t(`alerts.bloodSigns.${signs.join('+')}`),
  }),
  repeated_vomit: ({entryCount}) => ({count: entryCount}),
  freq_drop: formatFrequency,
  freq_rise: formatFrequency,
  no_stool: ({elapsedDays}) => ({days: elapsedDays}),
  weight_loss: formatWeightLoss,
  gradual_rise: formatFrequency,
};

/**
 * Returns `{title, finding}` for a stored anomaly or a current finding.
 * `finding` is one sentence with the figures and the onset date, and no advice.
 */
export const describeAnomaly = (
  {type, onsetDay, figures},
  catName,
  formatter,
) => {
  const values = {
    ...FIGURE_FORMATTERS[type](figures, formatter),
    name: catName,
    date: formatter.formatDay(onsetDay),
  };
  return {
    title: t(`alerts.titles.${type}`, values),
    finding: t(`alerts.findings.${type}`, values),
  };
};
