import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  countStatusCodes,
  createTestClient,
  formatStatus,
  generateEmail,
} from '../support/testClient.mjs';

const client = await createTestClient();

const sendCodeToNewAddress = async () => {
  const email = generateEmail();
  await client.requestCode(email);
  const code = client.readCode(email);
  return {email, code, wrongCode: code === '000000' ? '000001' : '000000'};
};

test('the mailed code signs in', async () => {
  const {email, code} = await sendCodeToNewAddress();

  const {body} = await client.verifyCode(email, code);

  assert.deepEqual(Object.keys(body), [
    'userId',
    'accessToken',
    'refreshToken',
  ]);
});

test('an address is one account however it is typed', async () => {
  const user = await client.signIn("ana.o'neil+cats@example.com");
  const typedEmail = "\u202a Ana.O'Neil+cats＠Example.COM\u00a0";
  await client.requestCode(typedEmail);

  const {body} = await client.verifyCode(
    typedEmail,
    client.readCode(user.email),
  );

  assert.equal(body.userId, user.userId);
});

for (const email of [
  '',
  'ana',
  'ana@gmail',
  'ana @example.com',
  'ana@example.com, bo@example.com',
  'ana@example.com\r\nBcc: bo@example.com',
  'ana\0@example.com',
  'ana..lee@example.com',
  'ana.@example.com',
]) {
  test(`${JSON.stringify(email)} is refused as an address`, async () => {
    assert.equal(
      formatStatus(await client.requestCode(email)),
      '400 INVALID_EMAIL',
    );
  });
}

for (const [name, formatCode] of Object.entries({
  spaces: code => ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  'a dash': code => `${code.slice(0, 3)}-${code.slice(3)}`,
  'full-width digits': code =>
    code.replace(/\d/g, digit => '０１２３４５６７８９'[digit]),
})) {
  test(`a code typed with ${name} signs in`, async () => {
    const {email, code} = await sendCodeToNewAddress();

    const response = await client.verifyCode(email, formatCode(code));

    assert.equal(response.statusCode, 200);
  });
}

test("a code does not sign in to another person's account", async () => {
  const user = await client.signIn();
  await client.requestCode(user.email);
  const {code} = await sendCodeToNewAddress();

  const response = await client.verifyCode(user.email, code);

  assert.equal(formatStatus(response), '401 INVALID_CODE');
});

test('a code works once, even in concurrent requests', async () => {
  const {email, code} = await sendCodeToNewAddress();

  const attempts = Array.from({length: 5}, () =>
    client.verifyCode(email, code),
  );

  assert.deepEqual(await countStatusCodes(attempts), {200: 1, 401: 4});
});

for (const [age, expectedStatus] of [
  ['9 minutes', '200'],
  ['10 minutes', '401 INVALID_CODE'],
]) {
  test(`a code that is ${age} old gets ${expectedStatus}`, async () => {
    const {email, code} = await sendCodeToNewAddress();
    await client.query(
      'UPDATE email_codes SET expires_at = expires_at - $1::interval',
      [age],
    );

    const response = await client.verifyCode(email, code);

    assert.equal(formatStatus(response), expectedStatus);
  });
}

test('concurrent attempts never pass the limit of 5', async () => {
  const {email, wrongCode} = await sendCodeToNewAddress();

  const attempts = Array.from({length: 30}, () =>
    client.verifyCode(email, wrongCode),
  );

  assert.deepEqual(await countStatusCodes(attempts), {401: 5, 429: 25});
});

for (const [length, expectedStatus] of [
  [4, '200'],
  [5, '429 RATE_LIMITED'],
]) {
  test(`the right code after ${length} wrong ones gets ${expectedStatus}`, async () => {
    const {email, code, wrongCode} = await sendCodeToNewAddress();
    await Promise.all(
      Array.from({length}, () => client.verifyCode(email, wrongCode)),
    );

    const response = await client.verifyCode(email, code);

    assert.equal(formatStatus(response), expectedStatus);
  });
}

test('a new code has attempts of its own', async () => {
  const {email, wrongCode} = await sendCodeToNewAddress();
  await Promise.all(
    Array.from({length: 6}, () => client.verifyCode(email, wrongCode)),
  );

  await client.requestCode(email);

  assert.equal((await client.verifyCode(email)).statusCode, 200);
});
