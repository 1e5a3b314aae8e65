import {spawn} from 'node:child_process';
import {setTimeout as delay} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';

// Metro serves every file of the project, so it listens on loopback only.
const HOST = '127.0.0.1';
const DEFAULT_SERVER_PORT = '3000';
const POLL_INTERVAL_MS = 200;

const {RCT_METRO_PORT = '8081', PORT = DEFAULT_SERVER_PORT} = process.env;
const metroUrl = `http://${HOST}:${RCT_METRO_PORT}`;
const previewQuery = PORT === DEFAULT_SERVER_PORT ? '' : `?serverPort=${PORT}`;

const isMetroPortAnswering = () =>
  fetch(`${metroUrl}/status`).then(
    () => true,
    () => false,
  );

const startNode = args =>
  spawn(process.execPath, args, {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    stdio: ['ignore', 'inherit', 'inherit'],
  });

if (await isMetroPortAnswering()) {
  console.error(
    `Port ${RCT_METRO_PORT} is in use. Set RCT_METRO_PORT to a free port.`,
  );
  process.exit(1);
}

// The app runs without the server, as on an offline phone, so only Metro's
// exit stops the other process.
const server = startNode(['dev/server.js']);
const metro = startNode([
  'node_modules/react-native/cli.js',
  'start',
  `--host=${HOST}`,
  `--port=${RCT_METRO_PORT}`,
  '--no-interactive',
]);

const stopChildren = () => {
  metro.kill();
  server.kill();
};
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stopChildren);
}

let isMetroRunning = true;
metro.on('exit', exitCode => {
  isMetroRunning = false;
  process.exitCode = exitCode ?? 0;
  stopChildren();
});

while (isMetroRunning && !(await isMetroPortAnswering())) {
  await delay(POLL_INTERVAL_MS);
}
if (isMetroRunning) {
  console.log(`Preview: ${metroUrl}/dev/${previewQuery}`);
}
