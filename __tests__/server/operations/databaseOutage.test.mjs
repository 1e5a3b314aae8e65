import assert from 'node:assert/strict';
import {test} from 'node:test';
import {replaceDatabaseName, runSql} from '../../../dev/server/postgres.js';
import {createDatabase} from '../../../server/database/database.js';
import {buildVisit} from '../../support/buildRecords.js';
import {createTestClient, formatStatus} from '../support/testClient.mjs';

const client = await createTestClient();
const databaseName = new URL(client.variables.DATABASE_URL).pathname.slice(1);
const adminUrl = replaceDatabaseName(client.variables.DATABASE_URL, 'postgres');

const runWithoutDatabase = async sendRequest => {
  await runSql(
    adminUrl,
    `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`,
  );
  await runSql(
    adminUrl,
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
    [databaseName],
  );
  const response = await sendRequest();
  await runSql(
    adminUrl,
    `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`,
  );
  return response;
};

test('/health is 200 while the database answers', async () => {
  assert.equal((await client.send('GET', '/health')).statusCode, 200);
});

test('/health is 503 during a database outage', async () => {
  const response = await runWithoutDatabase(() =>
    client.send('GET', '/health'),
  );

  assert.equal(formatStatus(response), '503 DATABASE_UNAVAILABLE');
});

test('a refresh during an outage gets 503, which signs no one out', async () => {
  const user = await client.signIn();

  const response = await runWithoutDatabase(() => client.refreshSession(user));

  assert.equal(formatStatus(response), '503 DATABASE_UNAVAILABLE');
});

test('sync works again after an outage, without a restart', async () => {
  const {owner} = await client.createFamily();
  const changes = {visits: [buildVisit()]};
  await runWithoutDatabase(() => owner.sync(changes));

  const {body} = await owner.sync(changes);

  assert.equal(body.changes.visits.length, 1);
});

test('a connection lost in a transaction rejects it without ending the process', async context => {
  const database = createDatabase({
    databaseUrl: client.variables.DATABASE_URL,
    onConnectionError: context.mock.fn(),
  });
  context.after(database.close);

  const result = database.runTransaction(({query}) =>
    query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );

  await assert.rejects(result, {code: 'DATABASE_UNAVAILABLE'});
});
