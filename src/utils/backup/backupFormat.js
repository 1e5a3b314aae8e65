// docs/backup.md describes the format.

export const FORMAT_NAME = 'pawtally-backup';
export const FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

// Cats come first, because an entry is valid only if its cat is in the file.
export const RECORD_TYPES = {cats: 'cat', visits: 'visit', weights: 'weight'};
export const LIST_NAMES = Object.keys(RECORD_TYPES);
