import {t} from '../../languages/i18n';
import {compareWeights} from '../calendar/compareWeights';
import {getEntryDay} from '../time';

/**
 * Compares the range's latest weight with its first, or with the last one
 * before the range when the range has only one.
 */
export const describeWeightChange = ({weights, earlierWeight}, formatter) => {
  const {formatDay, formatNumber, formatWeight} = formatter;
  const formatReading = reading => ({
    weight: formatWeight(reading.grams),
    date: formatDay(getEntryDay(reading)),
  });
  if (weights.length === 0) {
    return earlierWeight
      ? t('report.weight.lastEarlier', formatReading(earlierWeight))
      : t('report.noneInRange');
  }

  const latest = weights[weights.length - 1];
  const reference = weights.length > 1 ? weights[0] : earlierWeight;
  const latestText = t('report.weight.latest', formatReading(latest));
  if (!reference) {
    return latestText;
  }
  const {direction, changeGrams} = compareWeights(
    reference,
    latest,
    formatWeight,
  );
  const changeText = t(`report.weight.${direction}`, {
    ...formatReading(reference),
    change: formatWeight(changeGrams),
    percent: formatNumber((100 * changeGrams) / reference.grams),
  });
  return `${latestText}\n${changeText}`;
};
