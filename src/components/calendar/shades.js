import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet} from 'react-native';
import {theme} from '../../styles/theme';

export const SHADE_ICONS = {
  green: Info,
  amber: CircleAlert,
  red: TriangleAlert,
  blank: CircleDashed,
};

export const SHADE_TEXT_TONES = {
  green: 'heading',
  amber: 'onAccent',
  red: 'heading',
  blank: 'muted',
};

export const shadeStyles = StyleSheet.create({
  green: {backgroundColor: theme.colors.accentTint},
  amber: {backgroundColor: theme.colors.amber},
  red: {backgroundColor: theme.colors.redFill},
  blank: {borderWidth: 1, borderColor: theme.colors.border},
});
