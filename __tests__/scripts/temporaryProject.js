import {spawnSync} from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';

export const createTemporaryProject = () => {
  const directory = mkdtempSync(join(tmpdir(), 'pawtally-script-'));
  return {
    readFile: file => readFileSync(join(directory, file), 'utf8'),
    writeFile: (file, text) => {
      mkdirSync(dirname(join(directory, file)), {recursive: true});
      writeFileSync(join(directory, file), text);
    },
    runScript: (script, {args = [], env = {}} = {}) =>
      spawnSync(
        process.execPath,
        [join(__dirname, '../../scripts', script), ...args],
        {
          cwd: directory,
          encoding: 'utf8',
          env: {PATH: process.env.PATH, ...env},
        },
      ),
    removeDirectory: () => rmSync(directory, {recursive: true}),
  };
};
