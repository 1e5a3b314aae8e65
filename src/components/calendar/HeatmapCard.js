import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatter} from '../../hooks/useFormatter';
import {selectIsPaid} from '../../store/entitlement/tierSelectors';
import {theme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {Progress} from '../common/Progress';
import {Row} from '../common/Row';
import {HeatmapGrid, MIN_GRID_WIDTH} from './HeatmapGrid';
import {HeatmapLegend} from './HeatmapLegend';

/** `page` is the result of `selectCalendarPage` for `pageIndex`. */
export const HeatmapCard = ({page, pageIndex, onChangePage, onOpenDay}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay} = useFormatter();
  const isPaid = useSelector(selectIsPaid);
  const rangeText = t('calendar.range', {
    firstDate: formatDay(page.firstDay),
    lastDate: formatDay(page.lastDay),
  });
  useAnnouncement(rangeText);
  const openEarlierPage = () =>
    isPaid ? onChangePage(pageIndex + 1) : navigation.navigate('Upgrade');

  return (
    <Card style={styles.card}>
      <Row isSpread>
        <IconButton
          icon={isPaid ? ChevronLeft : Lock}
          size={20}
          label={t('calendar.earlier')}
          accessibilityHint={isPaid ? undefined : t('common.paidFeature')}
          onPress={openEarlierPage}
        />
        <AppText role="heading" variant="label" style={styles.range}>
          {rangeText}
        </AppText>
        <IconButton
          icon={ChevronRight}
          size={20}
          label={t('calendar.later')}
          disabled={page.isLatest}
          onPress={() => onChangePage(pageIndex - 1)}
        />
      </Row>
      {page.days ? (
        <HeatmapGrid days={page.days} onOpenDay={onOpenDay} />
      ) : (
        <View style={styles.loading}>
          <Progress label={t('calendar.loading')} />
        </View>
      )}
      <HeatmapLegend />
      {!page.isLatest && (
        <Button
          variant="link"
          label={t('calendar.backToToday')}
          onPress={() => onChangePage(0)}
          style={styles.todayButton}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  // At 320 dp the card extends into the screen's padding to keep 44 dp cells.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: MIN_GRID_WIDTH + theme.spacing.tiny,
    gap: 0,
    paddingTop: theme.spacing.tiny,
    paddingHorizontal: theme.spacing.medium,
  },
  range: {textAlign: 'center'},
  loading: {minHeight: 258, alignItems: 'center', justifyContent: 'center'},
  todayButton: {marginBottom: -theme.spacing.medium},
});
