import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useFormatter} from '../../hooks/useFormatter';
import {theme} from '../../styles/theme';
import {buildPeeChartPaths} from '../../utils/calendar/peeChartPaths';
import {AppText} from '../common/AppText';
import {Row} from '../common/Row';

const PLOT_HEIGHT = 80;
const AXIS_WIDTH = 28;
const AXIS_LABEL_HEIGHT = 22;
// The scale ends far enough above usualPeeCount that the two labels never overlap.
const MIN_SCALE_TO_USUAL_RATIO = 1.3;

const getCountY = (count, maxCount) => PLOT_HEIGHT * (1 - count / maxCount);

const AxisLabel = ({count, maxCount}) => {
  const {formatNumber} = useFormatter();
  const top = getCountY(count, maxCount) - AXIS_LABEL_HEIGHT / 2;
  return (
    <View style={[styles.axisLabel, {top}]}>
      <AppText variant="caption" maxFontSizeMultiplier={theme.maxBarFontScale}>
        {formatNumber(count)}
      </AppText>
    </View>
  );
};

const Plot = ({days, usualPeeCount, maxCount}) => {
  const [width, setWidth] = useState(0);
  const size = {width, height: PLOT_HEIGHT};
  const paths = buildPeeChartPaths({days, maxCount, ...size});
  return (
    <View
      style={styles.plot}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg {...size}>
        <Path d={paths.normal} fill={theme.colors.accent} />
        <Path d={paths.alarming} fill={theme.colors.redText} />
        <Path d={paths.unlogged} fill={theme.colors.muted} />
        {usualPeeCount !== null && (
          <Path
            d={`M0 ${getCountY(usualPeeCount, maxCount)}h${width}`}
            stroke={theme.colors.muted}
            strokeDasharray="3 3"
          />
        )}
      </Svg>
    </View>
  );
};

/**
 * Bars for one or more consecutive `days`, each `{day, peeCount, isAlarming}`.
 * A null `peeCount` is an unlogged day, drawn as a dot. `usualPeeCount`, unless
 * null, is drawn as a dashed line.
 */
export const PeeChart = ({days, usualPeeCount}) => {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const counts = days.flatMap(({peeCount}) => peeCount ?? []);
  const highestCount = Math.max(0, ...counts);
  const maxCount = Math.max(
    1,
    highestCount,
    Math.ceil((usualPeeCount ?? 0) * MIN_SCALE_TO_USUAL_RATIO),
  );
  const firstDate = formatDay(days[0].day);
  const lastDate = formatDay(days[days.length - 1].day);
  const spokenSummary = t('peeChart.spokenSummary', {
    firstDate,
    lastDate,
    count: counts.length,
    lowestCount: Math.min(...counts),
    highestCount,
  });

  return (
    <View accessible role="img" aria-label={spokenSummary} style={styles.chart}>
      <View>
        <AxisLabel count={maxCount} maxCount={maxCount} />
        {usualPeeCount !== null && (
          <AxisLabel count={usualPeeCount} maxCount={maxCount} />
        )}
        <Plot days={days} usualPeeCount={usualPeeCount} maxCount={maxCount} />
      </View>
      <Row isSpread style={[styles.dates, days.length === 1 && styles.center]}>
        <AppText variant="caption">{firstDate}</AppText>
        {days.length > 1 && <AppText variant="caption">{lastDate}</AppText>}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {gap: 6, paddingTop: theme.spacing.tiny},
  axisLabel: {
    position: 'absolute',
    height: AXIS_LABEL_HEIGHT,
    justifyContent: 'center',
  },
  plot: {height: PLOT_HEIGHT, marginStart: AXIS_WIDTH},
  dates: {marginStart: AXIS_WIDTH},
  center: {justifyContent: 'center'},
});
