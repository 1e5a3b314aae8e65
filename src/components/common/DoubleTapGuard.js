import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 350;

/**
 * Ignores touches just after its screen gains focus. The second tap of a double
 * tap would choose a chip on the opening sheet, or log through a closing one.
 */
export const DoubleTapGuard = ({
  durationMs = DOUBLE_TAP_MS,
  style = styles.screen,
  children,
}) => {
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setAcceptsTouches(true), durationMs);
      return () => {
        clearTimeout(timer);
        setAcceptsTouches(false);
      };
    }, [durationMs]),
  );

  return (
    <View collapsable={false} style={[style, !acceptsTouches && styles.inert]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  inert: {pointerEvents: 'box-only'},
});
