import CalendarIcon from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext';
import {useFormatter} from '../../hooks/useFormatter';
import {selectToday} from '../../store/runtime/runtimeSlice';
import {theme} from '../../styles/theme';
import {countDays, getRecentRange} from '../../utils/report/dateRange';
import {DAY_MS, getEpochDay} from '../../utils/time';
import {AppText} from '../common/AppText';
import {Chip, ChipGroup} from '../common/Chip';
import {ErrorText} from '../common/ErrorText';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';
import {Touchable} from '../common/Touchable';

const PRESET_DAY_COUNTS = [7, 30, 90, 365];
const FIELD_NAMES = ['firstDay', 'lastDay'];

const DayButton = ({label, day, isInvalid, ...touchableProps}) => {
  const date = useFormatter().formatDayWithYear(day);
  return (
    <Touchable
      aria-label={`${label}: ${date}`}
      style={[styles.dayButton, isInvalid && styles.invalid]}
      {...touchableProps}>
      <View style={styles.dayText}>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="smallLabel">{date}</AppText>
      </View>
      <Icon glyph={CalendarIcon} tone="muted" size={16} />
    </Touchable>
  );
};

/** Edits `range`. `error` is the result of findRangeError. */
export const RangeFields = ({range, error, disabled, onChange}) => {
  const {t} = useTranslation();
  const {DateTimePicker} = useServices();
  const today = useSelector(selectToday);
  const [openFieldName, setOpenFieldName] = useState(null);

  const confirmDay = at => {
    setOpenFieldName(null);
    onChange({...range, [openFieldName]: getEpochDay(at, 0)});
  };

  return (
    <View style={styles.fields}>
      <ChipGroup label={t('exportPdf.range')}>
        {PRESET_DAY_COUNTS.map(dayCount => (
          <Chip
            key={dayCount}
            label={t(`exportPdf.presets.${dayCount}`)}
            isSelected={
              range.lastDay === today && countDays(range) === dayCount
            }
            disabled={disabled}
            onPress={() => onChange(getRecentRange(today, dayCount))}
          />
        ))}
      </ChipGroup>
      <Row wraps>
        {FIELD_NAMES.map(fieldName => (
          <DayButton
            key={fieldName}
            label={t(`exportPdf.${fieldName}`)}
            day={range[fieldName]}
            isInvalid={error !== null}
            disabled={disabled}
            onPress={() => setOpenFieldName(fieldName)}
          />
        ))}
      </Row>
      <ErrorText message={error && t(`exportPdf.rangeErrors.${error}`)} />
      {openFieldName && (
        // An epoch day has no time zone, so the picker works in UTC.
        <DateTimePicker
          key={openFieldName}
          mode="date"
          at={range[openFieldName] * DAY_MS}
          utcOffsetMinutes={0}
          maximumAt={(today + 1) * DAY_MS - 1}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDay}
          onCancel={() => setOpenFieldName(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: {gap: theme.spacing.small},
  dayButton: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: '48%',
    paddingHorizontal: theme.spacing.medium,
    paddingVertical: theme.spacing.small,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.control,
  },
  dayText: {flexGrow: 1},
  invalid: {borderColor: theme.colors.redText},
});
