export const backup = {
  title: 'Your data',
  save: 'Save a backup',
  saveDetail: 'Every cat’s whole history, without photos',
  lastSaved: 'Last backup: {{date}}',
  neverSaved: 'No backup saved yet',
  saving: 'Preparing the backup…',
  saved: 'Backup shared. Keep a copy off this phone.',

  exportCsv: 'Export CSV',
  csvDetail: 'All entries, for a spreadsheet',
  csvDetailFree: 'The last {{count}} days, for a spreadsheet',
  exporting: 'Preparing the CSV file…',

  failed:
    'The file could not be saved. Your phone may be full. Free some space and try again.',
  warningTitle: 'Before you save this file',
  warnings: {
    unreadable_one:
      'Some logs from {{month}} could not be read on this phone, so the file lacks them.',
    unreadable_other:
      'Logs from {{count}} months, most recently {{month}}, could not be read on this phone, so the file lacks them.',
    skipped_one: '1 record on this phone is damaged, so the file lacks it.',
    skipped_other:
      '{{count}} records on this phone are damaged, so the file lacks them.',
    tooLarge:
      'The file is over {{megabytes}} MB, so Pawtally will not be able to restore it.',
  },
  saveAnyway: 'Save anyway',
};

export const restore = {
  title: 'Restore a backup',
  detail: 'Add a backup’s logs to this phone',
  introTitle: 'Bring your logs back',
  introMessage:
    'Choose the file whose name starts with “pawtally-backup”. You will see what it holds before anything changes.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  reading: 'Checking the file…',

  savedAt: 'Saved {{date}} at {{time}}',
  catCount_one: '1 cat',
  catCount_other: '{{count}} cats',
  visitCount_one: '1 visit',
  visitCount_other: '{{count}} visits',
  weightCount_one: '1 weight',
  weightCount_other: '{{count}} weights',
  dateRange: '{{firstDate}} to {{lastDate}}',
  contents: 'In this backup',
  mergeNote:
    'Restoring adds to what is on this phone. Newer changes stay, and deleted entries stay deleted.',
  photosNote: 'Photos are not in a backup.',
  freePlanNote:
    'The free plan logs for one cat and shows {{count}} days. The rest is restored too, and kept.',
  confirm: 'Restore',
  restoring: 'Restoring. Keep Pawtally open…',
  restored: 'Backup restored',
  failed:
    'The restored logs are not saved yet. Your phone may be full. Free some space, then tap Restore again.',

  refusedTitle: 'This file cannot be restored',
  refusedMessage: '{{reason}} Nothing on this phone was changed.',
  // By the `code` of the error from reading the file.
  reasons: {
    unknown:
      'The file could not be opened. If it is in cloud storage, download it first.',
    FILE_TOO_LARGE:
      'The file is over {{megabytes}} MB, the most that Pawtally can restore.',
    FILE_EMPTY: 'The file is empty. Copy or download it again.',
    NOT_A_BACKUP:
      'It is not a Pawtally backup. Look for a file whose name starts with “pawtally-backup”.',
    BACKUP_DAMAGED:
      'The backup is cut off, or was damaged by editing. Copy or download it again, or choose another one.',
    BACKUP_NOT_UTF8:
      'Another program saved it in a different text encoding. Choose the original, or save it again as UTF-8.',
    BACKUP_TOO_NEW:
      'The backup was saved by a newer version of Pawtally. Update the app, then try again.',
    INVALID_ENVELOPE: 'The backup has a missing or invalid {{field}}.',
    INVALID_RECORD: '{{record}} in the backup cannot be read.',
    INVALID_FIELD:
      '{{record}} in the backup has a missing or invalid {{field}}.',
    DUPLICATE_ID: '{{record}} in the backup has the same ID as an earlier one.',
    CAT_NOT_FOUND: '{{record}} belongs to a cat that is not in the backup.',
  },
  records: {
    cat: 'Cat {{number}}',
    visit: 'Visit {{number}}',
    weight: 'Weight {{number}}',
  },
  recordWithCat: '{{record}} ({{name}})',
  fields: {
    version: 'version number',
    savedAt: 'date',
    cats: 'list of cats',
    visits: 'list of visits',
    weights: 'list of weights',
    id: 'ID',
    name: 'name',
    birthYear: 'birth year',
    photoId: 'photo',
    archived: '“archived” mark',
    createdAt: 'date added',
    updatedAt: 'date of last change',
    catId: 'cat',
    kind: 'kind',
    volume: 'volume',
    color: 'color',
    conditions: 'condition',
    note: 'note',
    at: 'date and time',
    utcOffsetMinutes: 'time zone',
    authorId: 'author',
    deleted: '“deleted” mark',
    grams: 'weight',
  },
};

export const csv = {
  date: 'Date',
  time: 'Time',
  timeZone: 'Time zone',
  weight: 'Weight ({{unit}})',
};
