import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useTranslation} from 'react-i18next';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';

export const Disclaimer = ({titleVariant = 'label'}) => {
  const {t} = useTranslation();
  return (
    <>
      <Row>
        <Icon glyph={Stethoscope} tone="accent" size={22} />
        <AppText role="heading" variant={titleVariant}>
          {t('common.disclaimerTitle')}
        </AppText>
      </Row>
      <AppText variant="small">{t('common.disclaimer')}</AppText>
    </>
  );
};
