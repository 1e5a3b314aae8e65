import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useAuthorName} from '../../hooks/useAuthorName';
import {useEntryTime} from '../../hooks/useEntryTime';
import {useFormatter} from '../../hooks/useFormatter';
import {selectIsCatReadOnly} from '../../store/entitlement/tierSelectors';
import {selectRejectedIds} from '../../store/sync/syncSlice';
import {theme} from '../../styles/theme';
import {isAttempt, isVisit} from '../../utils/entries';
import {getKindLabel, listVisitTags} from '../../utils/entryLabels';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {IconBadge} from '../common/IconBadge';
import {Row} from '../common/Row';
import {Tag} from '../common/Tag';
import {Touchable} from '../common/Touchable';
import {ENTRY_ICONS} from './entryIcons';

const useEntryTags = entry => {
  const {t} = useTranslation();
  const {formatWeight} = useFormatter();
  const isRejected = useSelector(state =>
    selectRejectedIds(state).includes(entry.id),
  );
  return [
    ...(isVisit(entry)
      ? listVisitTags(entry)
      : [{label: formatWeight(entry.grams)}]),
    entry.photoId && {label: t('entry.photo')},
    isRejected && {label: t('entry.notShared')},
  ].filter(Boolean);
};

/** One visit or weight. A tap opens its editor, or Upgrade for a read-only cat. */
export const EntryRow = memo(({entry}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const time = useEntryTime(entry);
  const tags = useEntryTags(entry);
  const authorName = useAuthorName(entry);
  const isReadOnly = useSelector(state =>
    selectIsCatReadOnly(state, entry.catId),
  );

  const kindLabel = getKindLabel(entry);
  const authorLine = authorName && t('entry.loggedBy', {name: authorName});
  const spokenParts = [
    kindLabel,
    time,
    ...tags.map(tag => tag.label),
    entry.note,
    authorLine,
  ];
  const openEditor = () =>
    navigation.navigate(isVisit(entry) ? 'VisitSheet' : 'WeightSheet', {
      catId: entry.catId,
      entryId: entry.id,
    });

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={isReadOnly ? () => navigation.navigate('Upgrade') : openEditor}
      style={styles.row}>
      <IconBadge
        glyph={ENTRY_ICONS[entry.kind ?? 'weight']}
        isAlarming={isAttempt(entry)}
      />
      <View style={styles.details}>
        <Row isSpread wraps style={styles.titleRow}>
          <AppText variant="label">{kindLabel}</AppText>
          <Row style={styles.compactRow}>
            <AppText variant="small">{time}</AppText>
            <Icon
              glyph={isReadOnly ? Lock : ChevronRight}
              tone="muted"
              size={16}
            />
          </Row>
        </Row>
        {tags.length > 0 && (
          <Row wraps style={styles.compactRow}>
            {tags.map(tag => (
              <Tag key={tag.label} {...tag} />
            ))}
          </Row>
        )}
        {entry.note ? <AppText variant="small">{entry.note}</AppText> : null}
        {authorLine && <AppText variant="caption">{authorLine}</AppText>}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: theme.spacing.medium,
    paddingVertical: theme.spacing.medium,
  },
  details: {flex: 1, justifyContent: 'center', gap: theme.spacing.tiny},
  titleRow: {rowGap: 0},
  compactRow: {columnGap: theme.spacing.tiny, rowGap: theme.spacing.tiny},
});
