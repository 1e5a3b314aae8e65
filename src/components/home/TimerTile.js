import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectNow} from '../../store/runtime/runtimeSlice';
import {theme} from '../../styles/theme';
import {getElapsedHours} from '../../utils/timer';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';
import {Touchable} from '../common/Touchable';

const isEmptyOrLoading = timer => timer.status === 'empty' || timer.isLoading;

// A poop resets the timer, so a pee can be overdue while `isRed` is false.
const hasPeeWarning = timer => timer.isPeeOverdue && !timer.isRed;

const useTileText = timer => {
  const {t} = useTranslation();
  const now = useSelector(selectNow);
  const formatHoursSince = at =>
    at === null
      ? t('home.never')
      : t('home.hours', {hours: getElapsedHours(at, now)});

  const emptyText = t(timer.isLoading ? 'home.loading' : 'home.noLogs');
  const detailText = t('home.tileDetail', {
    pee: formatHoursSince(timer.lastPeeAt),
    poop: formatHoursSince(timer.lastPoopAt),
  });
  const spokenParts = [
    timer.cat.name,
    ...(isEmptyOrLoading(timer)
      ? [emptyText]
      : [t('home.spokenHours', {count: timer.elapsedHours}), detailText]),
    timer.isRed && t('home.overdue'),
    hasPeeWarning(timer) && t('home.peeOverdue'),
    timer.isReadOnly && t('cats.readOnly'),
  ];
  return {
    emptyText,
    detailText,
    hoursText: formatHoursSince(timer.lastVisitAt),
    spokenText: spokenParts.filter(Boolean).join(', '),
  };
};

export const TimerTile = ({timer, isSelected, onPress, style}) => {
  const {cat, isRed, isPeeOverdue, isReadOnly} = timer;
  const {emptyText, detailText, hoursText, spokenText} = useTileText(timer);
  const mainTone = isReadOnly ? 'muted' : 'heading';
  const warningTone = isRed ? 'heading' : 'redText';
  const markTone = isRed ? 'heading' : 'accent';

  return (
    <Touchable
      role="radio"
      aria-label={spokenText}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isRed && styles.redTile,
        isSelected && {borderColor: theme.colors[markTone]},
        style,
      ]}>
      <Row>
        <AppText
          variant="label"
          tone={mainTone}
          numberOfLines={2}
          style={styles.name}>
          {cat.name}
        </AppText>
        {isReadOnly && <Icon glyph={Lock} tone="muted" size={18} />}
        {(isRed || isPeeOverdue) && (
          <Icon glyph={TriangleAlert} tone={warningTone} size={18} />
        )}
        {isSelected && <Icon glyph={CircleCheck} tone={markTone} size={18} />}
      </Row>
      {isEmptyOrLoading(timer) ? (
        <AppText variant="subheading" tone="muted" style={styles.emptyText}>
          {emptyText}
        </AppText>
      ) : (
        <>
          <AppText
            variant="display"
            tone={mainTone}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {hoursText}
          </AppText>
          <AppText
            variant="caption"
            tone={isRed || isPeeOverdue ? warningTone : 'muted'}>
            {detailText}
          </AppText>
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    gap: 2,
    minHeight: 116,
    padding: theme.spacing.medium,
    borderWidth: 1,
    borderColor: theme.colors.surface,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  redTile: {
    borderColor: theme.colors.redFill,
    backgroundColor: theme.colors.redFill,
  },
  name: {flex: 1},
  emptyText: {marginTop: theme.spacing.medium},
});
