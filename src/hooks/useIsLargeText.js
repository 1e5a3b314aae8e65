import {useWindowDimensions} from 'react-native';

const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

/** Whether the font scale is too large for two columns on a narrow phone. */
export const useIsLargeText = () =>
  useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
