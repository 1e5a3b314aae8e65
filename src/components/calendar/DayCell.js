import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {theme} from '../../styles/theme';
import {DAY_MS} from '../../utils/time';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {ShadeGlyph} from './ShadeGlyph';
import {SHADE_TEXT_TONES, shadeStyles} from './shades';

// The largest scale at which two digits fit inside the outlined cell at 320 dp.
const MAX_FONT_SCALE = 1.8;

export const DayCell = ({heatmapDay, today, onPress}) => {
  const {t} = useTranslation();
  const {formatLongDay} = useFormatter();
  const {day, shade, peeCount} = heatmapDay;
  const isToday = day === today;
  // An unfinished day stays green with 0 pees, so it must not be called usual.
  const labelKey =
    shade === 'green' && day >= today ? 'unfinishedGreen' : shade;
  return (
    <Touchable
      aria-label={t(`calendar.spokenDays.${labelKey}`, {
        date: formatLongDay(day),
        pees: t('home.peeCount', {count: peeCount ?? 0}),
      })}
      accessibilityHint={isToday ? t('common.today') : undefined}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.cell, shadeStyles[shade], isToday && styles.today]}>
        <AppText
          variant="smallLabel"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          tone={SHADE_TEXT_TONES[shade]}>
          {new Date(day * DAY_MS).getUTCDate()}
        </AppText>
        <ShadeGlyph shade={shade} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // The gap between cells is padding, so that it belongs to the touch target.
  target: {flexGrow: 1, padding: 2},
  cell: {
    flexGrow: 1,
    minHeight: theme.minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.control,
  },
  today: {borderWidth: 2, borderColor: theme.colors.heading},
});
