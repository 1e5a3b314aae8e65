import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {
  DEFAULT_DATABASE_URL,
  createDatabaseIfMissing,
  replaceDatabaseName,
  runSql,
} from '../../../dev/server/postgres.js';
import {launchChromium, openPhonePage} from './chromium.mjs';

const START_SCRIPT_PATH = fileURLToPath(
  new URL('../../../dev/start.js', import.meta.url),
);

const findFreePorts = async count => {
  const servers = Array.from({length: count}, () =>
    createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
};

/** Runs `npm run dev` on free ports, with `env` added to its environment. */
export const startDevProcess = async env => {
  const [metroPort, serverPort] = await findFreePorts(2);
  const child = spawn(process.execPath, [START_SCRIPT_PATH], {
    env: {...process.env, RCT_METRO_PORT: metroPort, PORT: serverPort, ...env},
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
        once(child, 'output', {signal: AbortSignal.timeout(120_000)}),
        closed,
      ]);
    }
    return output.match(pattern);
  };

  const stop = async () => {
    child.kill('SIGINT');
    await closed;
  };

  return {serverUrl: `http://127.0.0.1:${serverPort}`, waitForOutput, stop};
};

/**
 * Starts the preview and Chromium, with a database and a photo directory of
 * their own. `pageErrors` collects the uncaught errors of every phone.
 */
export const startPreview = async () => {
  const cleanups = [];
  const stop = async () => {
    while (cleanups.length > 0) {
      await cleanups.pop()();
    }
  };

  try {
    const browser = await launchChromium();
    cleanups.push(() => browser.close());

    const postgresUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
    const databaseName = `pawtally_test_${randomUUID().slice(0, 8)}`;
    const databaseUrl = replaceDatabaseName(postgresUrl, databaseName);
    await createDatabaseIfMissing(databaseUrl);
    cleanups.push(() =>
      runSql(
        replaceDatabaseName(postgresUrl, 'postgres'),
        `DROP DATABASE ${databaseName} WITH (FORCE)`,
      ),
    );

    const photoDirectory = await mkdtemp(path.join(tmpdir(), 'pawtally-'));
    cleanups.push(() => rm(photoDirectory, {recursive: true}));

    const devProcess = await startDevProcess({
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: photoDirectory,
      SMTP_URL: undefined,
    });
    cleanups.push(devProcess.stop);
    const [, url] = await devProcess.waitForOutput(/Preview: (\S+)\n/);
    await devProcess.waitForOutput(/Server listening/);

    const {serverUrl} = devProcess;
    const pageErrors = [];
    const onError = error => pageErrors.push(error);
    return {
      url,
      serverUrl,
      pageErrors,
      stop,
      openPhone: options => openPhonePage(browser, url, {...options, onError}),
      /** Resolves the sign-in code in the latest mail to `email`. */
      readCode: async email => {
        const mails = await (await fetch(`${serverUrl}/dev/mail`)).json();
        return mails.find(({to}) => to === email).text.match(/\d{6}/)[0];
      },
    };
  } catch (error) {
    await stop();
    throw error;
  }
};
