import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {compareWeights} from '../../utils/calendar/compareWeights';
import {getEntryDay} from '../../utils/time';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Progress} from '../common/Progress';
import {Row} from '../common/Row';
import {WeightSparkline} from './WeightSparkline';

const WeightChange = ({firstWeight, lastWeight}) => {
  const {t} = useTranslation();
  const {formatDay, formatWeight} = useFormatter();
  const {direction, changeGrams} = compareWeights(
    firstWeight,
    lastWeight,
    formatWeight,
  );
  return (
    <AppText variant="caption">
      {t(`weightTrend.${direction}`, {
        change: formatWeight(changeGrams),
        date: formatDay(getEntryDay(firstWeight)),
      })}
    </AppText>
  );
};

/** `trend` is the result of `selectWeightTrend`, which ends on `lastDay`. */
export const WeightTrendCard = ({trend, lastDay}) => {
  const {t} = useTranslation();
  const {formatDay, formatWeight} = useFormatter();

  if (!trend?.weights.length) {
    return (
      <Card style={styles.text}>
        <AppText role="heading" variant="label">
          {t('entry.weight')}
        </AppText>
        {trend ? (
          <AppText variant="caption">
            {t('weightTrend.empty', {
              firstDate: formatDay(trend.firstDay),
              lastDate: formatDay(lastDay),
            })}
          </AppText>
        ) : (
          <Progress label={t('calendar.loading')} />
        )}
      </Card>
    );
  }

  const {weights} = trend;
  const lastWeight = weights[weights.length - 1];
  return (
    <Card>
      <Row isSpread wraps>
        <View style={styles.text}>
          <AppText role="heading" variant="label">
            {t('weightTrend.title', {weight: formatWeight(lastWeight.grams)})}
          </AppText>
          {weights.length > 1 && (
            <WeightChange firstWeight={weights[0]} lastWeight={lastWeight} />
          )}
          <AppText variant="caption">
            {t('weightTrend.lastWeighed', {
              date: formatDay(getEntryDay(lastWeight)),
            })}
          </AppText>
        </View>
        {weights.length > 1 && <WeightSparkline weights={weights} />}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  text: {gap: 2},
});
