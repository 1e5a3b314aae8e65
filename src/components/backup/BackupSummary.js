import FileCheck from 'lucide-react-native/icons/file-check';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatter} from '../../hooks/useFormatter';
import {summarizeBackup} from '../../utils/backup/summarizeBackup';
import {getCatKey} from '../../utils/partitions';
import {getEpochDay} from '../../utils/time';
import {CatAvatar} from '../cats/CatAvatar';
import {ListCard} from '../common/Card';
import {IconBadge} from '../common/IconBadge';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';
import {RestoreNotes} from './RestoreNotes';

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);

/** What a parsed `backup` holds, and what restoring it does. */
export const BackupSummary = ({backup}) => {
  const {t} = useTranslation();
  const {formatDayWithYear, formatTime} = useFormatter();
  const summary = useMemo(() => summarizeBackup(backup), [backup]);
  const {savedAt, utcOffsetMinutes} = backup;

  const describeCounts = (prefix, {visitCount, weightCount}) =>
    joinParts(
      [
        prefix,
        t('restore.visitCount', {count: visitCount}),
        weightCount > 0 && t('restore.weightCount', {count: weightCount}),
      ],
      ' · ',
    );

  const title = t('restore.savedAt', {
    date: formatDayWithYear(getEpochDay(savedAt, utcOffsetMinutes)),
    time: formatTime({at: savedAt, utcOffsetMinutes}),
  });
  const totals = describeCounts(
    t('restore.catCount', {count: backup.cats.length}),
    summary,
  );
  const dates =
    summary.dateRange &&
    t('restore.dateRange', {
      firstDate: formatDayWithYear(summary.dateRange.firstDay),
      lastDate: formatDayWithYear(summary.dateRange.lastDay),
    });
  useAnnouncement(totals);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconBadge glyph={FileCheck} />}
          title={title}
          detail={joinParts([totals, dates], '\n')}
        />
      </ListCard>
      <Section title={t('restore.contents')}>
        <ListCard>
          {summary.rows.map(({cat, ...counts}) => (
            <ListRow
              key={getCatKey(cat?.id)}
              leading={<CatAvatar cat={cat} />}
              title={cat?.name ?? t('entry.catUnknown')}
              detail={describeCounts(
                cat?.archived && t('cats.archived'),
                counts,
              )}
            />
          ))}
        </ListCard>
      </Section>
      <RestoreNotes />
    </>
  );
};
