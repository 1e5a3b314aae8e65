import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {PeeChart} from './PeeChart';

/** Charts a heatmap page's `days` against the usual level of its last day. */
export const PeeChartCard = ({days}) => {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {usualPeeCount} = days[days.length - 1];
  const unloggedCount = days.filter(({peeCount}) => peeCount === null).length;
  const hasLogs = unloggedCount < days.length;
  const chartDays = days.map(({day, peeCount, shade}) => ({
    day,
    peeCount,
    isAlarming: shade === 'red',
  }));

  return (
    <Card>
      <Row isSpread wraps>
        <AppText role="heading" variant="label">
          {t('calendar.peesTitle')}
        </AppText>
        {usualPeeCount !== null && (
          <AppText variant="caption">
            {t('calendar.usualPees', {usual: formatNumber(usualPeeCount)})}
          </AppText>
        )}
      </Row>
      {hasLogs ? (
        <PeeChart days={chartDays} usualPeeCount={usualPeeCount} />
      ) : (
        <AppText variant="small">{t('calendar.noVisits')}</AppText>
      )}
      {hasLogs && unloggedCount > 0 && (
        <AppText variant="caption">
          {t('calendar.unloggedDays', {count: unloggedCount})}
        </AppText>
      )}
    </Card>
  );
};
