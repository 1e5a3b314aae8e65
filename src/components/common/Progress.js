import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';
import {AppText} from './AppText';
import {Row} from './Row';

/** A bar for a `fraction` from 0 to 1, or a spinner while that is null. */
export const Progress = ({label, fraction = null}) => {
  const percent = fraction === null ? undefined : Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}>
      <Row>
        {fraction === null && <ActivityIndicator color={theme.colors.accent} />}
        <AppText variant="small">{label}</AppText>
      </Row>
      {fraction !== null && (
        <View style={styles.track}>
          <View style={[styles.fill, {width: `${percent}%`}]} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: 6},
  track: {borderRadius: 3, backgroundColor: theme.colors.border},
  fill: {height: 6, borderRadius: 3, backgroundColor: theme.colors.accent},
});
