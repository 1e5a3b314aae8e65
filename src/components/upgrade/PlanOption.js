import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Row} from '../common/Row';
import {SelectionMark} from '../common/SelectionMark';
import {Touchable} from '../common/Touchable';

export const PlanOption = ({plan, price, isSelected, onPress}) => {
  const {t} = useTranslation();
  const name = t(`upgrade.plans.${plan}`);
  const priceText = t(`upgrade.prices.${plan}`, {price});
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${priceText}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}>
      <Row isSpread wraps>
        <Row>
          <SelectionMark isSelected={isSelected} />
          <AppText variant="label">{name}</AppText>
        </Row>
        <AppText variant="small" tone="body">
          {priceText}
        </AppText>
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  option: {
    padding: theme.spacing.screen,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  selected: {borderColor: theme.colors.accent},
});
