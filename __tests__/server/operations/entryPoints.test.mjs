import assert from 'node:assert/strict';
import {once} from 'node:events';
import http from 'node:http';
import {test} from 'node:test';
import {setTimeout} from 'node:timers/promises';
import {replaceDatabaseName, runSql} from '../../../dev/server/postgres.js';
import {spawnServer} from '../support/spawnServer.mjs';
import {createTestEnvironment} from '../support/testEnvironment.mjs';

/** Returns an environment whose servers stop when the test ends. */
const createScenario = async context => {
  const environment = await createTestEnvironment();
  const servers = [];
  context.after(async () => {
    await Promise.all(servers.map(server => server.stop()));
    await environment.stop();
  });
  const startServer = (script, variables) => {
    servers.push(
      spawnServer(script, {
        ...environment.variables,
        ...variables,
      }),
    );
    return servers.at(-1);
  };
  return {...environment, startServer};
};

const sendJson = (method, url, body, accessToken) =>
  fetch(url, {
    method,
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${accessToken}`,
    },
    body: JSON.stringify(body),
  });

const requestCode = (url, email) =>
  sendJson('POST', `${url}/auth/request-code`, {email});

const signIn = async (url, {readCode}) => {
  const email = 'ana@example.com';
  await requestCode(url, email);
  const credentials = {email, code: readCode(email)};
  const response = await sendJson('POST', `${url}/auth/verify`, credentials);
  return {...credentials, ...(await response.json())};
};

const waitUntilClosing = async url => {
  const isAccepting = () =>
    fetch(`${url}/health`).then(
      ({ok}) => ok,
      () => false,
    );
  while (await isAccepting()) {
    await setTimeout(10);
  }
};

test('the server refuses to start and names each missing setting', async context => {
  const {startServer} = await createScenario(context);

  const server = startServer('server/index.js', {SMTP_URL: '', MAIL_FROM: ''});

  assert.equal(await server.waitForExitCode(), 1);
  assert.equal(
    server.getOutput(),
    'The server did not start.\nSMTP_URL is required\nMAIL_FROM is required\n',
  );
});

test('two servers can migrate an empty database at the same time', async context => {
  const {startServer} = await createScenario(context);

  const urls = await Promise.all(
    [1, 2].map(() => startServer('server/index.js').waitForUrl()),
  );

  const responses = await Promise.all(
    urls.map(url => requestCode(url, 'ana@example.com')),
  );
  assert.deepEqual(
    responses.map(({status}) => status),
    [204, 204],
  );
});

test('SIGTERM lets a request in progress finish, then exits with 0', async context => {
  const {startServer} = await createScenario(context);
  const server = startServer('server/index.js');
  const url = await server.waitForUrl();
  const request = http.request(`${url}/auth/request-code`, {
    method: 'POST',
    headers: {'content-type': 'application/json', expect: '100-continue'},
  });
  const responseEvent = once(request, 'response');
  await once(request, 'continue');

  const exitCode = server.stop();
  await waitUntilClosing(url);
  request.end('{"email": "ana@example.com"}');

  const [response] = await responseEvent;
  assert.equal(response.statusCode, 204);
  assert.equal(await exitCode, 0);
});

test('the production server refuses a development purchase token', async context => {
  const scenario = await createScenario(context);
  const url = await scenario.startServer('server/index.js').waitForUrl();
  const {accessToken} = await signIn(url, scenario);
  const purchase = {platform: 'ios', purchaseToken: 'dev-1'};

  const response = await sendJson(
    'PUT',
    `${url}/subscription`,
    purchase,
    accessToken,
  );

  assert.equal(response.status, 402);
});

test('the log holds no address, code or token, even when SMTP quotes the address', async context => {
  const scenario = await createScenario(context);
  const server = scenario.startServer('server/index.js', {LOG_LEVEL: 'debug'});
  const url = await server.waitForUrl();
  const {email, code, accessToken, refreshToken} = await signIn(url, scenario);
  scenario.smtp.isAvailable = false;

  await requestCode(url, email);
  await server.stop();

  assert.match(server.getOutput(), /The mail was not sent/);
  assert.doesNotMatch(
    server.getOutput(),
    new RegExp(`${email}|\\b${code}\\b|${accessToken}|${refreshToken}`),
  );
});

test('the development server creates its database if it is missing', async context => {
  const {startServer, variables} = await createScenario(context);
  const databaseName = new URL(variables.DATABASE_URL).pathname.slice(1);
  await runSql(
    replaceDatabaseName(variables.DATABASE_URL, 'postgres'),
    `DROP DATABASE ${databaseName}`,
  );

  const url = await startServer('dev/server.js').waitForUrl();

  assert.equal((await fetch(`${url}/health`)).status, 200);
});

test('without PostgreSQL, the development server says in two lines what to set', async context => {
  const {startServer, variables} = await createScenario(context);
  const emptySocketDirectory = variables.PHOTO_DIRECTORY;

  const server = startServer('dev/server.js', {
    DATABASE_URL: `postgres:///pawtally?host=${emptySocketDirectory}`,
  });

  assert.equal(await server.waitForExitCode(), 1);
  assert.match(
    server.getOutput(),
    /^Cannot connect to PostgreSQL.*\n.*DATABASE_URL.*\n$/,
  );
});

test('the development server lists its mail, newest first', async context => {
  const {startServer} = await createScenario(context);
  const url = await startServer('dev/server.js', {SMTP_URL: ''}).waitForUrl();
  await requestCode(url, 'ana@example.com');
  await requestCode(url, 'bo@example.com');

  const mails = await (await fetch(`${url}/dev/mail`)).json();

  assert.deepEqual(
    mails.map(({to}) => to),
    ['bo@example.com', 'ana@example.com'],
  );
});

test('the development server allows only loopback origins', async context => {
  const {startServer} = await createScenario(context);
  const url = await startServer('dev/server.js').waitForUrl();
  const isAllowed = async origin => {
    const {headers} = await fetch(`${url}/households/current`, {
      headers: {origin},
    });
    return headers.has('access-control-allow-origin');
  };

  assert.equal(await isAllowed('http://127.0.0.1:8081'), true);
  assert.equal(await isAllowed('http://127.0.0.1.example.com'), false);
});
