import moment from 'moment';
import {t} from '../../languages/i18n';
import {MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES} from './backupFormat';

const describeRecord = ({recordType, index, catName}) => {
  const record = t(`restore.records.${recordType}`, {number: index + 1});
  return catName ? t('restore.recordWithCat', {record, name: catName}) : record;
};

/** Says why picking, reading or parsing a backup rejected with `error`. */
export const describeReadError = error => {
  const reason = t(
    [`restore.reasons.${error.code}`, 'restore.reasons.unknown'],
    {
      megabytes: MAX_BACKUP_MEGABYTES,
      record: error.recordType && describeRecord(error),
      field: error.field && t(`restore.fields.${error.field}`),
    },
  );
  return t('restore.refusedMessage', {reason});
};

/** One sentence for each reason not to rely on a written backup or CSV file. */
export const listExportWarnings = ({
  unreadableMonths = [],
  skippedCount = 0,
  byteCount = 0,
}) =>
  [
    unreadableMonths.length > 0 &&
      t('backup.warnings.unreadable', {
        count: unreadableMonths.length,
        month: moment.utc(unreadableMonths[0]).format('MMMM YYYY'),
      }),
    skippedCount > 0 && t('backup.warnings.skipped', {count: skippedCount}),
    byteCount > MAX_BACKUP_BYTES &&
      t('backup.warnings.tooLarge', {megabytes: MAX_BACKUP_MEGABYTES}),
  ].filter(Boolean);
