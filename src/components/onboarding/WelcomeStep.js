import Cat from 'lucide-react-native/icons/cat';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView, useSafeAreaInsets} from 'react-native-safe-area-context';
import {theme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {IconBadge} from '../common/IconBadge';
import {Row} from '../common/Row';
import {Disclaimer} from '../settings/Disclaimer';

export const WelcomeStep = ({onContinue}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaView edges={['top']} style={styles.page}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <IconBadge glyph={Cat} size={132} />
          <AppText
            role="heading"
            variant="display"
            maxFontSizeMultiplier={theme.maxBarFontScale}
            style={styles.name}>
            {t('onboarding.appName')}
          </AppText>
          <AppText tone="muted" style={styles.tagline}>
            {t('onboarding.tagline')}
          </AppText>
        </View>
        <View
          style={[
            styles.panel,
            {paddingBottom: insets.bottom + theme.spacing.sheet},
          ]}>
          <Row aria-hidden style={styles.dots}>
            <View style={[styles.dot, styles.currentDot]} />
            <View style={styles.dot} />
          </Row>
          <Disclaimer titleVariant="heading" />
          <Button label={t('onboarding.continue')} onPress={onContinue} />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
  content: {flexGrow: 1},
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.small,
    padding: theme.spacing.sheet,
  },
  name: {marginTop: theme.spacing.medium, fontSize: 32},
  tagline: {textAlign: 'center'},
  panel: {
    gap: theme.spacing.medium,
    paddingHorizontal: theme.spacing.screen,
    paddingTop: theme.spacing.sheet,
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  dots: {justifyContent: 'center'},
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: theme.colors.border,
  },
  currentDot: {width: 22, backgroundColor: theme.colors.accent},
});
