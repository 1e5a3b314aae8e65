import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {createTestClient, generateEmail} from '../support/testClient.mjs';

const client = await createTestClient({
  MAIL_FROM: "Pawtally <o'neil$&co@pawtally.example>",
});

const submitForm = async (url, fields) => {
  const {body} = await client.send(
    'POST',
    url,
    String(new URLSearchParams(fields)),
    {'content-type': 'application/x-www-form-urlencoded'},
  );
  return String(body);
};

const requestDeletionCode = async email => {
  await submitForm('/delete-account', {email});
  return client.readCode(email);
};

const confirmDeletion = (email, code) =>
  submitForm('/delete-account/confirm', {email, code});

const hasAccount = async user =>
  (await client.refreshSession(user)).statusCode === 200;

for (const url of ['/privacy', '/terms']) {
  test(`${url} shows the escaped address of MAIL_FROM`, async () => {
    const html = String((await client.send('GET', url)).body);

    assert.match(html, />o&#39;neil\$&amp;co@pawtally\.example</);
    assert.doesNotMatch(html, /\{\{/);
  });
}

test('the deletion page deletes the account with the mailed code', async () => {
  const user = await client.signInSubscriber();
  await user.putPhoto(randomUUID());
  const code = await requestDeletionCode(user.email);

  const html = await confirmDeletion(user.email, code);

  assert.match(html, /<h1>Your account is deleted/);
  assert.equal(await hasAccount(user), false);
  assert.deepEqual(await client.listPhotoFiles(), []);
});

test('the mail says that its code deletes the account', async () => {
  await requestDeletionCode(generateEmail());

  assert.equal(
    client.smtp.mails.at(-1).subject,
    'Your code to delete your Pawtally account',
  );
});

test("a stranger's code deletes nothing and shows the form again", async () => {
  const user = await client.signIn();
  await requestDeletionCode(user.email);
  const code = await requestDeletionCode(generateEmail());

  const html = await confirmDeletion(user.email, code);

  assert.match(html, /role="alert">That code is wrong or has expired/);
  assert.equal(await hasAccount(user), true);
});

test('a sign-in code does not delete the account', async () => {
  const user = await client.signIn();
  await client.requestCode(user.email);

  await confirmDeletion(user.email, client.readCode(user.email));

  assert.equal(await hasAccount(user), true);
});

test('the first step does not reveal whether an address has an account', async () => {
  await client.signIn('known@example.com');

  const known = await submitForm('/delete-account', {
    email: 'known@example.com',
  });
  const unknown = await submitForm('/delete-account', {
    email: 'unknown@example.com',
  });

  assert.equal(unknown.replaceAll('unknown@', 'known@'), known);
});

test('the owner of an address without an account is told so', async () => {
  const email = generateEmail();
  const code = await requestDeletionCode(email);

  assert.match(await confirmDeletion(email, code), /<h1>No account found/);
});

test('a refused address stays in its field as text', async () => {
  const html = await submitForm('/delete-account', {email: '"><b>ana'});

  assert.match(html, /value="&quot;&gt;&lt;b&gt;ana"/);
  assert.match(html, /role="alert">Enter a full address/);
});
