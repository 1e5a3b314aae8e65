import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const rootDirectory = mkdtempSync(join(tmpdir(), 'pawtally-stores-'));
process.on('exit', () => rmSync(rootDirectory, {recursive: true}));

export const createTemporaryDirectory = () =>
  mkdtempSync(join(rootDirectory, 'test-'));

export const writeTemporaryFile = (fileName, content) => {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, content);
  return path;
};
