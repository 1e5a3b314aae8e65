import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext';
import {useFormatter} from '../../hooks/useFormatter';
import {selectFirstVisibleDay} from '../../store/entitlement/tierSelectors';
import {selectRegion} from '../../store/runtime/runtimeSlice';
import {theme} from '../../styles/theme';
import {MAX_FUTURE_MS} from '../../utils/entries';
import {getEntryDay} from '../../utils/time';
import {AppText} from '../common/AppText';
import {ErrorText} from '../common/ErrorText';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';
import {Touchable} from '../common/Touchable';

/** An entry sheet's title (`children`), beside the button that edits its time. */
export const EntrySheetHeader = ({timeInput, children}) => {
  const {t} = useTranslation();
  const {DateTimePicker, clock} = useServices();
  const {formatRelativeDay, formatTime} = useFormatter();
  const {uses24HourClock} = useSelector(selectRegion);
  const firstVisibleDay = useSelector(selectFirstVisibleDay);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const {displayedTime, pickTime, errorMessage} = timeInput;
  const day = getEntryDay(displayedTime);
  const timeText = `${formatRelativeDay(day)}, ${formatTime(displayedTime)}`;
  const confirmTime = at => {
    setIsPickerOpen(false);
    pickTime(at);
  };

  return (
    <>
      <Row isSpread wraps>
        {children}
        <Touchable
          aria-label={t('entry.timeLabel', {time: timeText})}
          onPress={() => setIsPickerOpen(true)}
          style={[styles.timeButton, errorMessage && styles.invalid]}>
          <Icon glyph={Clock} size={16} />
          <AppText variant="small" tone="body">
            {timeText}
          </AppText>
        </Touchable>
      </Row>
      <ErrorText message={errorMessage} />
      {firstVisibleDay !== null && day < firstVisibleDay && (
        <AppText variant="small">{t('entry.hiddenByTier')}</AppText>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="datetime"
          at={displayedTime.at}
          utcOffsetMinutes={displayedTime.utcOffsetMinutes}
          maximumAt={clock.getNow() + MAX_FUTURE_MS}
          uses24HourClock={uses24HourClock}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  timeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: theme.spacing.medium,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.control,
  },
  invalid: {borderColor: theme.colors.redText},
});
