import {StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';
import {Icon} from './Icon';

/** A tinted circle around `glyph`, or around `children`. */
export const IconBadge = ({glyph, isAlarming, size = 36, children}) => (
  <View
    aria-hidden
    style={[
      styles.badge,
      isAlarming && styles.alarming,
      {width: size, height: size, borderRadius: size / 2},
    ]}>
    {children ?? (
      <Icon
        glyph={glyph}
        tone={isAlarming ? 'heading' : 'accent'}
        size={size * 0.55}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: theme.colors.accentFaint,
  },
  alarming: {backgroundColor: theme.colors.redFill},
});
