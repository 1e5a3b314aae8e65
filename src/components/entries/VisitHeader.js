import {VISIT_KINDS} from '@pawtally/records';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectHasSeveralCats} from '../../store/cats/catSelection';
import {selectCat} from '../../store/cats/catsSlice';
import {theme} from '../../styles/theme';
import {getKindFields} from '../../utils/entries';
import {getKindLabel} from '../../utils/entryLabels';
import {AppText} from '../common/AppText';
import {Chip, ChipGroup} from '../common/Chip';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {CatChips} from './CatChips';
import {EntrySheetHeader} from './EntrySheetHeader';

/** Names the visit's cat and kind. A tap on the title expands their editors. */
export const VisitHeader = ({visit, timeInput, onChange, onChangeCat}) => {
  const {t} = useTranslation();
  const cat = useSelector(state => selectCat(state, visit.catId));
  const hasSeveralCats = useSelector(selectHasSeveralCats);
  const [isExpanded, setIsExpanded] = useState(false);
  const title = `${cat?.name ?? t('entry.catUnknown')} · ${getKindLabel(visit)}`;

  return (
    <>
      <EntrySheetHeader timeInput={timeInput}>
        <Touchable
          aria-label={t('entry.changeCatOrKind', {title})}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.title}>
          <AppText variant="heading">{title}</AppText>
          <Icon
            glyph={Pencil}
            tone={isExpanded ? 'accent' : 'muted'}
            size={16}
          />
        </Touchable>
      </EntrySheetHeader>
      {isExpanded && (hasSeveralCats || !cat) && (
        <CatChips
          label={t('entry.cat')}
          catId={visit.catId}
          includesUnknownCat
          onChange={onChangeCat}
        />
      )}
      {isExpanded && (
        <ChipGroup label={t('entry.kind')}>
          {VISIT_KINDS.map(kind => (
            <Chip
              key={kind}
              label={t(`entry.kinds.${kind}`)}
              isSelected={visit.kind === kind}
              onPress={() => onChange(getKindFields(kind, visit))}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.small,
    maxWidth: '100%',
  },
});
