import {listExportWarnings} from '../../../src/utils/backup/backupMessages';

test('a file of exactly 100 MB has no warning', () => {
  expect(listExportWarnings({byteCount: 100_000_000})).toEqual([]);
});

test('a file over 100 MB warns that it cannot be restored', () => {
  expect(listExportWarnings({byteCount: 100_000_001})).toEqual([
    'The file is over 100 MB, so Pawtally will not be able to restore it.',
  ]);
});
