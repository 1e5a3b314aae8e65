import Cat from 'lucide-react-native/icons/cat';
import Cloud from 'lucide-react-native/icons/cloud';
import FileText from 'lucide-react-native/icons/file-text';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';

const FEATURE_ICONS = {
  cats: Cat,
  alerts: TrendingUp,
  report: FileText,
  sharing: Users,
  photos: Cloud,
};

export const PaidFeatures = () => {
  const {t} = useTranslation();
  return (
    <Card>
      {Object.entries(FEATURE_ICONS).map(([feature, glyph]) => (
        <Row key={feature} style={styles.feature}>
          <Icon glyph={glyph} tone="accent" size={22} />
          <AppText>{t(`upgrade.features.${feature}`)}</AppText>
        </Row>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  feature: {columnGap: theme.spacing.medium},
});
