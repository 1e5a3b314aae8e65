import {t} from '../../languages/i18n';
import {describeAnomaly} from '../anomalies/describeAnomaly';

const describePeeCount = ({peeCount, usualPeeCount}, {catName, formatter}) => {
  const pees = t('home.peeCount', {count: peeCount});
  return usualPeeCount === null
    ? t('dayDetail.reasons.peeCount', {pees})
    : t('dayDetail.reasons.peeCountAgainstUsual', {
        pees,
        name: catName,
        usual: formatter.formatNumber(usualPeeCount),
      });
};

const REASON_DESCRIBERS = {
  symptom: ({symptom, visits}, {formatter}) =>
    t('dayDetail.reasons.symptom', {
      symptom: t(`dayDetail.symptoms.${symptom}`),
      count: visits.length,
      time: formatter.formatTime(visits[0]),
    }),
  noPee: () => t('dayDetail.reasons.noPee'),
  peeCount: describePeeCount,
  anomaly: ({anomaly}, {catName, formatter, isPaid}) => {
    const {title, finding} = describeAnomaly(anomaly, catName, formatter);
    // finding can quote dates and figures of entries that the free tier hides.
    return isPaid
      ? t('dayDetail.reasons.anomalyWithFinding', {title, finding})
      : t('dayDetail.reasons.anomaly', {title});
  },
};

/**
 * The sentences that explain the shade of `heatmapDay`, an item of
 * `buildHeatmap`. `context` is `{catName, formatter, isPaid, today}`.
 */
export const describeDay = (heatmapDay, context) => {
  const {day, shade, reasons} = heatmapDay;
  if (shade === 'green') {
    const key = day < context.today ? 'finishedGreen' : 'unfinishedGreen';
    return [
      describePeeCount(heatmapDay, context),
      t(`dayDetail.reasons.${key}`),
    ];
  }
  const sentences = reasons.map(reason =>
    REASON_DESCRIBERS[reason.type](reason, context),
  );
  return shade === 'blank'
    ? [t('dayDetail.reasons.noVisits', {name: context.catName}), ...sentences]
    : sentences;
};
