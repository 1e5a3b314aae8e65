import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

/** Runs `script`, such as 'dev/server.js', with only `variables` set. */
export const spawnServer = (script, variables) => {
  const child = spawn(process.execPath, [script], {
    cwd: PROJECT_DIRECTORY,
    env: variables,
  });
  const closed = once(child, 'close');
  let output = '';
  const listening = new Promise(resolve => {
    const appendOutput = text => {
      output += text;
      const match = /listening at (http:\/\/[\d.:]+)/.exec(output);
      if (match) {
        resolve(match[1]);
      }
    };
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
  });

  const waitForExitCode = async () => (await closed)[0];

  const waitForUrl = () =>
    Promise.race([
      listening,
      closed.then(() => {
        throw new Error(`${script} exited before listening:\n${output}`);
      }),
    ]);

  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return waitForExitCode();
  };

  return {
    pid: child.pid,
    getOutput: () => output,
    waitForUrl,
    waitForExitCode,
    stop,
  };
};
