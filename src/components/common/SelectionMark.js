import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {Icon} from './Icon';

export const SelectionMark = ({isSelected}) => (
  <Icon
    glyph={isSelected ? CircleCheck : Circle}
    tone={isSelected ? 'accent' : 'inputBorder'}
    size={20}
  />
);
