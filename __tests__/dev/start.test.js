import {startDevProcess} from '../browser/support/devProcess.mjs';

const startWithoutDatabase = env =>
  startDevProcess({
    DATABASE_URL: 'postgres://postgres@localhost/pawtally?host=/nonexistent',
    ...env,
  });

let devProcess;
let previewUrl;

beforeEach(async () => {
  devProcess = await startWithoutDatabase();
  [, previewUrl] = await devProcess.waitForOutput(/Preview: (\S+)\n/);
});

afterEach(() => devProcess.stop());

test('without PostgreSQL, it says what to set and still serves the app', async () => {
  await devProcess.waitForOutput(/set DATABASE_URL/);

  expect(await (await fetch(previewUrl)).text()).toContain(
    '<title>Pawtally</title>',
  );
});

test('a port in use is reported with the name of its setting', async () => {
  const {port} = new URL(previewUrl);

  const secondProcess = await startWithoutDatabase({RCT_METRO_PORT: port});

  const [message] = await secondProcess.waitForOutput(/Port .*\n/);
  expect(message).toBe(
    `Port ${port} is in use. Set RCT_METRO_PORT to a free port.\n`,
  );
});

test('Ctrl-C stops Metro', async () => {
  await devProcess.stop();

  await expect(fetch(previewUrl)).rejects.toThrow('fetch failed');
});
