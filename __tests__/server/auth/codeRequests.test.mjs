import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  countStatusCodes,
  createTestClient,
  formatStatus,
  generateEmail,
} from '../support/testClient.mjs';

const client = await createTestClient();

const requestCodes = (length, email, headers) =>
  countStatusCodes(
    Array.from({length}, () => client.requestCode(email, headers)),
  );

// Sequential, because hundreds at once can exceed the pool's connection timeout.
const consumeIpQuota = async (requestCount, headers) => {
  const email = generateEmail();
  for (let index = 0; index < requestCount; index++) {
    await client.requestCode(email, headers);
  }
};

const runWithoutSmtp = async sendRequests => {
  client.smtp.isAvailable = false;
  const result = await sendRequests();
  client.smtp.isAvailable = true;
  return result;
};

test('concurrent requests send an address at most 5 codes an hour', async () => {
  assert.deepEqual(await requestCodes(20, generateEmail()), {204: 5, 429: 15});
});

test('an address gets codes again after an hour', async () => {
  const email = generateEmail();
  await requestCodes(6, email);
  await client.query(
    "UPDATE rate_limits SET expires_at = expires_at - interval '1 hour'",
  );

  assert.deepEqual(await requestCodes(6, email), {204: 5, 429: 1});
});

test('an SMTP failure gets 503', async () => {
  const response = await runWithoutSmtp(() =>
    client.requestCode(generateEmail()),
  );

  assert.equal(formatStatus(response), '503 MAIL_UNAVAILABLE');
});

test('mail that was not sent does not count toward the limit', async () => {
  const email = generateEmail();

  await runWithoutSmtp(() => requestCodes(5, email));

  assert.deepEqual(await requestCodes(5, email), {204: 5});
});

test('an SMTP failure keeps the previous code valid', async () => {
  const email = generateEmail();
  await client.requestCode(email);

  await runWithoutSmtp(() => client.requestCode(email));

  assert.equal((await client.verifyCode(email)).statusCode, 200);
});

test('a client IP address is limited to 300 requests an hour', async () => {
  const headers = {'x-forwarded-for': '203.0.113.1'};
  await consumeIpQuota(299, headers);

  const counts = await requestCodes(2, generateEmail(), headers);

  assert.deepEqual(counts, {204: 1, 429: 1});
});

test("one client's limit does not affect another behind the same proxy", async () => {
  await consumeIpQuota(301, {'x-forwarded-for': '203.0.113.2'});

  const response = await client.requestCode(generateEmail(), {
    'x-forwarded-for': '203.0.113.3',
  });

  assert.equal(response.statusCode, 204);
});

test('a proxy that reports no client address is not limited', async () => {
  await consumeIpQuota(301);

  assert.equal((await client.requestCode(generateEmail())).statusCode, 204);
});
