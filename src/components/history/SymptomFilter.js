import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';
import {SYMPTOM_PREDICATES} from '../../utils/symptoms';
import {Chip} from '../common/Chip';

// Vomit is first, so that it shows without scrolling at 320 dp.
const OPTIONS = [
  null,
  ...new Set(['vomit', ...Object.keys(SYMPTOM_PREDICATES)]),
];

/** A `symptom` of null stands for all entries. */
export const SymptomFilter = ({symptom, onChange}) => {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('history.filter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {OPTIONS.map(option => (
          <Chip
            key={option ?? 'all'}
            label={t(option ? `symptoms.${option}` : 'history.all')}
            isSelected={option === symptom}
            onPress={() => onChange(option)}
            style={styles.chip}
          />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  chips: {
    gap: theme.spacing.small,
    paddingHorizontal: theme.spacing.screen,
    paddingTop: theme.spacing.tiny,
    paddingBottom: theme.spacing.medium,
  },
  chip: {flexGrow: 0, paddingHorizontal: theme.spacing.medium},
});
