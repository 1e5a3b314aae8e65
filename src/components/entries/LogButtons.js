import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {ENTRY_ICONS} from './entryIcons';

const ICON_KINDS = {pee: ['pee'], poop: ['poop'], both: ['pee', 'poop']};
const SHORT_SCREEN_HEIGHT = 700;

const PrimaryButton = ({kind, onPress}) => {
  const {t} = useTranslation();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.primaryButton, isShortScreen && styles.shortButton]}>
      <View style={styles.icons}>
        {ICON_KINDS[kind].map(iconKind => (
          <Icon
            key={iconKind}
            glyph={ENTRY_ICONS[iconKind]}
            tone="onAccent"
            size={30}
          />
        ))}
      </View>
      <AppText
        variant="subheading"
        tone="onAccent"
        maxFontSizeMultiplier={theme.maxBarFontScale}
        style={styles.primaryLabel}>
        {t(`entry.kinds.${kind}`)}
      </AppText>
    </Touchable>
  );
};

const SecondaryButton = ({label, onPress, style}) => (
  <Touchable onPress={onPress} style={[styles.secondaryButton, style]}>
    <AppText
      variant="caption"
      tone="body"
      maxFontSizeMultiplier={theme.maxBarFontScale}
      style={styles.secondaryLabel}>
      {label}
    </AppText>
  </Touchable>
);

export const LogButtons = ({onLogVisit, onLogWeight}) => {
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.row}>
        {Object.keys(ICON_KINDS).map(kind => (
          <PrimaryButton
            key={kind}
            kind={kind}
            onPress={() => onLogVisit(kind)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <SecondaryButton
          label={t('entry.kinds.attempt')}
          onPress={() => onLogVisit('attempt')}
          style={styles.wideButton}
        />
        <SecondaryButton
          label={t('entry.conditions.vomit')}
          onPress={() => onLogVisit('symptom')}
        />
        {onLogWeight && (
          <SecondaryButton label={t('entry.weight')} onPress={onLogWeight} />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: theme.spacing.small},
  primaryButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.tiny,
    minHeight: 104,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.accent,
  },
  shortButton: {minHeight: 76},
  icons: {flexDirection: 'row'},
  primaryLabel: {fontFamily: theme.fonts.bold},
  secondaryButton: {
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.medium,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.control,
  },
  wideButton: {flex: 1, paddingHorizontal: 2},
  secondaryLabel: {textAlign: 'center'},
});
