import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useFormatter} from '../../hooks/useFormatter';
import {selectIsPaid} from '../../store/entitlement/tierSelectors';
import {selectToday} from '../../store/runtime/runtimeSlice';
import {describeDay} from '../../utils/calendar/describeDay';
import {Banner} from '../common/Banner';
import {SHADE_ICONS} from './shades';

const SEVERITIES = {
  green: 'neutral',
  amber: 'warning',
  red: 'danger',
  blank: 'neutral',
};

/** Says in words why `heatmapDay` has its shade. `children` are link buttons. */
export const ShadeBanner = ({heatmapDay, catName, children}) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isPaid = useSelector(selectIsPaid);
  const today = useSelector(selectToday);
  const {shade} = heatmapDay;
  const sentences = describeDay(heatmapDay, {
    catName,
    formatter,
    isPaid,
    today,
  });
  return (
    <Banner
      severity={SEVERITIES[shade]}
      icon={SHADE_ICONS[shade]}
      title={t(`dayDetail.titles.${shade}`)}
      message={sentences.join('\n')}>
      {children}
    </Banner>
  );
};
