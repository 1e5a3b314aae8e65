import {mkdtempSync} from 'node:fs';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';

// react-native-fs over a temporary directory. Where the platforms differ, it
// follows the one that rejects.
export const rootPath = mkdtempSync(`${tmpdir()}/pawtally-`);
export const DocumentDirectoryPath = `${rootPath}/documents`;
export const CachesDirectoryPath = `${rootPath}/caches`;
export const MainBundlePath = '/Pawtally.app';

export const exists = path =>
  fs.access(path).then(
    () => true,
    () => false,
  );
export const mkdir = path => fs.mkdir(path, {recursive: true});
export const unlink = path => fs.rm(path, {recursive: true});
export const {appendFile, stat, writeFile} = fs;
export const readFile = jest.fn();
export const readFileAssets = jest.fn();

export const moveFile = async (sourcePath, path) => {
  await fs.link(sourcePath, path);
  await fs.unlink(sourcePath);
};

export const read = async (path, length, position, encoding) =>
  (await fs.readFile(path))
    .subarray(position, position + length)
    .toString(encoding === 'ascii' ? 'latin1' : encoding);
