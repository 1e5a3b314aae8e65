import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Layers from 'lucide-react-native/icons/layers-2';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Weight from 'lucide-react-native/icons/weight';
import Svg, {Path} from 'react-native-svg';

const Poop = ({color, size, strokeWidth}) => (
  <Svg width={size} height={size} viewBox="0 0 24 24">
    <Path
      d="M5.5 16h13a2.5 2.5 0 0 1 0 5h-13a2.5 2.5 0 0 1 0-5Zm2.5 0a2.5 2.5 0 0 1 0-5h8a2.5 2.5 0 0 1 0 5M9 11c-1.2-3.5 4-3 2.5-8 4 1.5 5 5.5 3.5 8"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export const ENTRY_ICONS = {
  pee: Droplet,
  poop: Poop,
  both: Layers,
  attempt: DropletOff,
  symptom: Thermometer,
  weight: Weight,
};
