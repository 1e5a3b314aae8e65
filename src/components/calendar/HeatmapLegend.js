import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Row} from '../common/Row';
import {ShadeGlyph} from './ShadeGlyph';
import {shadeStyles} from './shades';

export const HeatmapLegend = () => {
  const {t} = useTranslation();
  return (
    <Row isSpread wraps aria-hidden style={styles.legend}>
      {Object.keys(shadeStyles).map(shade => (
        <Row key={shade} style={styles.item}>
          <View style={[styles.swatch, shadeStyles[shade]]}>
            <ShadeGlyph shade={shade} />
          </View>
          <AppText variant="caption">{t(`calendar.shades.${shade}`)}</AppText>
        </Row>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  legend: {marginTop: theme.spacing.small, paddingHorizontal: 2},
  item: {columnGap: theme.spacing.tiny},
  swatch: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
  },
});
