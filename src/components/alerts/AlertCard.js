import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useFormatter} from '../../hooks/useFormatter';
import {describeAlert} from '../../utils/anomalies/describeAlert';
import {Banner} from '../common/Banner';

const ICONS = {
  straining: Siren,
  no_pee: Clock,
  blood: TriangleAlert,
  repeated_vomit: TriangleAlert,
  freq_drop: TrendingDown,
  freq_rise: TrendingUp,
  no_stool: Clock,
  weight_loss: TrendingDown,
  gradual_rise: TrendingUp,
};

export const AlertCard = ({alert, onDismiss, children}) => {
  const formatter = useFormatter();
  const {severity, title, message} = describeAlert(alert, formatter);
  return (
    <Banner
      severity={severity}
      icon={ICONS[alert.finding.type]}
      title={title}
      message={message}
      onDismiss={onDismiss}>
      {children}
    </Banner>
  );
};
