const BAR_TO_SLOT_RATIO = 0.7;
const MAX_BAR_WIDTH = 24;
const MAX_CORNER_RADIUS = 2.5;
const MAX_DOT_SIZE = 3;
// A logged day with 0 pees still has a bar, to differ from an unlogged day.
const MIN_BAR_HEIGHT = 3;

const buildRoundedRectPath = ({centerX, bottom, width, height}) => {
  const radius = Math.min(MAX_CORNER_RADIUS, width / 2, height / 2);
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const buildCorner = (xSign, ySign) =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  return [
    `M${centerX - width / 2} ${bottom - radius}`,
    `v${-innerHeight}${buildCorner(1, -1)}`,
    `h${innerWidth}${buildCorner(1, 1)}`,
    `v${innerHeight}${buildCorner(-1, 1)}`,
    `h${-innerWidth}${buildCorner(-1, -1)}z`,
  ].join('');
};

/**
 * Returns the SVG path data `{normal, alarming, unlogged}` for `days`. One path
 * per color keeps the number of native views constant for any range.
 */
export const buildPeeChartPaths = ({days, maxCount, width, height}) => {
  const slotWidth = width / days.length;
  const barWidth = Math.min(slotWidth * BAR_TO_SLOT_RATIO, MAX_BAR_WIDTH);
  const dotSize = {
    width: Math.min(barWidth, MAX_DOT_SIZE),
    height: MAX_DOT_SIZE,
  };
  const paths = {normal: '', alarming: '', unlogged: ''};

  days.forEach(({peeCount, isAlarming}, index) => {
    const position = {centerX: (index + 0.5) * slotWidth, bottom: height};
    if (peeCount === null) {
      paths.unlogged += buildRoundedRectPath({...position, ...dotSize});
    } else {
      paths[isAlarming ? 'alarming' : 'normal'] += buildRoundedRectPath({
        ...position,
        width: barWidth,
        height: Math.max((peeCount / maxCount) * height, MIN_BAR_HEIGHT),
      });
    }
  });
  return paths;
};
