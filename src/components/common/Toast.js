import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {theme} from '../../styles/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';

// The toast covers the header, so a tap on `message` hides it.
export const Toast = ({message, isError, action, onHide}) => {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  const runAction = () => {
    onHide();
    action.onPress();
  };
  return (
    <Row style={[styles.toast, {top: insets.top + theme.spacing.tiny}]}>
      <Touchable role="status" onPress={onHide} style={styles.message}>
        <Icon
          glyph={isError ? CircleAlert : CircleCheck}
          tone={isError ? 'redText' : 'accent'}
          size={20}
        />
        <AppText
          variant="small"
          tone="body"
          numberOfLines={2}
          maxFontSizeMultiplier={theme.maxBarFontScale}>
          {message}
        </AppText>
      </Touchable>
      {action && (
        <Button variant="link" label={action.label} onPress={runAction} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: theme.spacing.screen,
    end: theme.spacing.screen,
    paddingHorizontal: theme.spacing.card,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.raised,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.small,
    minHeight: 48,
    paddingVertical: theme.spacing.small,
  },
});
