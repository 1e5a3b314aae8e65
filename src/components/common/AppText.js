import {StyleSheet, Text} from 'react-native';
import {theme} from '../../styles/theme';

/** `variant` names a style below; `tone` names a theme color to use instead. */
export const AppText = ({variant = 'body', tone, style, ...textProps}) => (
  <Text
    style={[styles[variant], tone && {color: theme.colors[tone]}, style]}
    maxFontSizeMultiplier={2}
    {...textProps}
  />
);

const {colors, fonts} = theme;

const createTextStyle = (fontSize, lineHeight, fontFamily, color) => ({
  flexShrink: 1,
  fontSize,
  lineHeight,
  fontFamily,
  color,
});

const styles = StyleSheet.create({
  display: createTextStyle(40, 48, fonts.bold, colors.heading),
  title: createTextStyle(24, 32, fonts.bold, colors.heading),
  heading: createTextStyle(20, 28, fonts.bold, colors.heading),
  subheading: createTextStyle(18, 24, fonts.semiBold, colors.heading),
  label: createTextStyle(16, 22, fonts.semiBold, colors.heading),
  smallLabel: createTextStyle(14, 20, fonts.semiBold, colors.heading),
  body: createTextStyle(16, 24, fonts.medium, colors.body),
  small: createTextStyle(14, 20, fonts.medium, colors.muted),
  caption: createTextStyle(12, 16, fonts.medium, colors.muted),
});
