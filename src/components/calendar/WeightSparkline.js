import {View} from 'react-native';
import Svg, {Circle, Polyline} from 'react-native-svg';
import {theme} from '../../styles/theme';

const WIDTH = 88;
const HEIGHT = 40;
const DOT_RADIUS = 4;
// The y axis spans at least 5% of the weight, so measurement noise looks flat.
const MIN_SPAN_RATIO = 0.05;

const scaleFraction = (fraction, length) =>
  DOT_RADIUS + fraction * (length - 2 * DOT_RADIUS);

const listPoints = weights => {
  const allGrams = weights.map(weight => weight.grams);
  const minGrams = Math.min(...allGrams);
  const maxGrams = Math.max(...allGrams);
  const middleGrams = (minGrams + maxGrams) / 2;
  const spanGrams = Math.max(maxGrams - minGrams, maxGrams * MIN_SPAN_RATIO);
  const firstAt = weights[0].at;
  const spanMs = Math.max(1, weights[weights.length - 1].at - firstAt);
  return weights.map(({at, grams}) => [
    scaleFraction((at - firstAt) / spanMs, WIDTH),
    scaleFraction(0.5 - (grams - middleGrams) / spanGrams, HEIGHT),
  ]);
};

/** A line through two or more `weights`, given in time order. */
export const WeightSparkline = ({weights}) => {
  const points = listPoints(weights);
  const [lastX, lastY] = points[points.length - 1];
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={theme.colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={lastX}
          cy={lastY}
          r={DOT_RADIUS}
          fill={theme.colors.accent}
        />
      </Svg>
    </View>
  );
};
