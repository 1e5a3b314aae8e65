import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {findFreePorts} from '../../server/support/findFreePorts.mjs';

const OUTPUT_TIMEOUT_MS = 120_000;

/** Runs `npm run dev` on free ports, with `env` added to its environment. */
export const startDevProcess = async env => {
  const [metroPort, serverPort] = await findFreePorts(2);
  const child = spawn(process.execPath, ['dev/start.js'], {
    env: {...process.env, RCT_METRO_PORT: metroPort, ...env, PORT: serverPort},
  });
  // 'close' waits for Metro and the server too, which share the child's pipes.
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      output += chunk;
      child.emit('output');
    });
  }

  const waitForOutput = async pattern => {
    while (!pattern.test(output)) {
      if (child.exitCode !== null) {
        throw new Error(
          `dev/start.js exited before printing ${pattern}:\n${output}`,
        );
      }
      await Promise.race([
        once(child, 'output', {signal: AbortSignal.timeout(OUTPUT_TIMEOUT_MS)}),
        closed,
      ]);
    }
    return output.match(pattern);
  };

  const stop = async () => {
    child.kill('SIGINT');
    await closed;
  };

  return {waitForOutput, stop};
};
