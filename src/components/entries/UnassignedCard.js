import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useToast} from '../../contexts/ToastContext';
import {useFormatter} from '../../hooks/useFormatter';
import {selectCatsById} from '../../store/cats/catsSlice';
import {moveEntryToCat} from '../../store/entries/entryThunks';
import {theme} from '../../styles/theme';
import {getEntryDay} from '../../utils/time';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {CatChips} from './CatChips';
import {EntryRow} from './EntryRow';
import {VetAdvice} from './VetAdvice';

export const UnassignedCard = ({visit}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const {formatRelativeDay} = useFormatter();
  const catsById = useSelector(selectCatsById);

  const assignVisit = catId => {
    const assignedVisit = dispatch(moveEntryToCat(visit.id, catId));
    showToast({
      message: t('unassigned.assigned', {name: catsById[catId].name}),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(moveEntryToCat(assignedVisit.id, null)),
      },
    });
  };

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="caption">
          {formatRelativeDay(getEntryDay(visit))}
        </AppText>
        <EntryRow entry={visit} />
      </View>
      <VetAdvice visit={visit} />
      <CatChips
        label={t('unassigned.assignTo')}
        catId={null}
        onChange={assignVisit}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: theme.spacing.tiny, marginTop: theme.spacing.medium},
});
