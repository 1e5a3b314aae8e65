import {Pressable, StyleSheet} from 'react-native';
import {theme} from '../../styles/theme';

/** The base of every control: a minimum touch target, dimmed while pressed. */
export const Touchable = ({style, disabled, ...pressableProps}) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({pressed}) => [
      styles.touchable,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  touchable: {minHeight: theme.minTouchSize, minWidth: theme.minTouchSize},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
