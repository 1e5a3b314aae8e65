import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {retryUnreadableRows} from '../../store/storage/loadThunks';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';

const MAX_EXAMPLE_COUNT = 8;

export const IncompleteWarning = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <Banner
      icon={TriangleAlert}
      title={t('exportPdf.incompleteTitle')}
      message={t('report.incomplete')}>
      <Button
        variant="link"
        label={t('common.tryAgain')}
        onPress={() => dispatch(retryUnreadableRows())}
      />
    </Banner>
  );
};

export const UnprintableWarning = ({characters}) => {
  const {t} = useTranslation();
  const examples = characters.slice(0, MAX_EXAMPLE_COUNT).join(' ');
  return (
    <Banner
      severity="neutral"
      icon={Info}
      title={t('exportPdf.unprintableTitle')}
      message={t('exportPdf.unprintableMessage', {examples})}
    />
  );
};
