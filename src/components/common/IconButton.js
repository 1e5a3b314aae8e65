import {StyleSheet} from 'react-native';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export const IconButton = ({
  icon,
  label,
  tone,
  size,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, style]}
    {...touchableProps}>
    <Icon glyph={icon} tone={tone} size={size} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
