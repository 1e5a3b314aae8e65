import {StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Row} from '../common/Row';

/** The cat, the range and the four main figures of a report's `summary`. */
export const PreviewHeader = ({summary: {catName, age, range, figures}}) => (
  <View style={styles.header}>
    <View>
      <AppText role="heading" variant="heading">
        {catName}
      </AppText>
      <AppText variant="small">{age}</AppText>
      <AppText variant="small">{range}</AppText>
    </View>
    <Row wraps style={styles.figures}>
      {figures.map(({label, value, detail}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}, ${detail}`}
          style={styles.figure}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="subheading">{value}</AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
      ))}
    </Row>
  </View>
);

const styles = StyleSheet.create({
  header: {gap: theme.spacing.medium, paddingVertical: theme.spacing.card},
  figures: {alignItems: 'stretch'},
  figure: {
    flexGrow: 1,
    flexBasis: '45%',
    padding: 10,
    borderRadius: theme.radii.control,
    backgroundColor: theme.colors.page,
  },
});
