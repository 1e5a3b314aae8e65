import {View} from 'react-native';
import {theme} from '../../styles/theme';

/** Draws `glyph`, a Lucide icon component, hidden from screen readers. */
export const Icon = ({glyph: Glyph, tone = 'body', size = 24}) => (
  <View aria-hidden>
    <Glyph color={theme.colors[tone]} size={size} strokeWidth={2} />
  </View>
);
