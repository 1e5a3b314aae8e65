import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsPaid} from '../../store/entitlement/tierSelectors';
import {FREE_HISTORY_DAYS} from '../../utils/tiers';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';

const Note = ({icon, text}) => (
  <Row>
    <Icon glyph={icon} tone="accent" size={20} />
    <AppText variant="small">{text}</AppText>
  </Row>
);

export const RestoreNotes = () => {
  const {t} = useTranslation();
  const isPaid = useSelector(selectIsPaid);
  return (
    <Card>
      <Note icon={ShieldCheck} text={t('restore.mergeNote')} />
      <Note icon={ImageOff} text={t('restore.photosNote')} />
      {!isPaid && (
        <Note
          icon={Lock}
          text={t('restore.freePlanNote', {count: FREE_HISTORY_DAYS})}
        />
      )}
    </Card>
  );
};
