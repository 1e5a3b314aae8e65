import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {catSelected} from '../../store/settings/settingsSlice';
import {selectTileTimers} from '../../store/timers/timerSelectors';
import {theme} from '../../styles/theme';
import {TimerTile} from './TimerTile';

export const TimerTiles = ({selectedCatId}) => {
  const dispatch = useDispatch();
  const timers = useSelector(selectTileTimers);
  const hasTwoColumns = !useIsLargeText();

  return (
    <View role="radiogroup" style={styles.grid}>
      {timers.map(timer => (
        <TimerTile
          key={timer.cat.id}
          timer={timer}
          isSelected={timer.cat.id === selectedCatId}
          onPress={() => dispatch(catSelected(timer.cat.id))}
          style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.small},
  halfWidth: {flexGrow: 1, width: '40%'},
  fullWidth: {width: '100%'},
});
