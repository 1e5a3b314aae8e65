import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  countStatusCodes,
  createTestClient,
  formatStatus,
  JPEG,
} from '../support/testClient.mjs';

const PHOTO_ID = '11111111-1111-4111-8111-111111111111';

const client = await createTestClient();

const buildJpeg = byteCount => Buffer.concat([JPEG], byteCount);

test('an uploaded photo downloads unchanged', async () => {
  const user = await client.signInSubscriber();
  await user.putPhoto(PHOTO_ID);

  const {headers, body} = await user.getPhoto(PHOTO_ID);

  assert.equal(headers['content-type'], 'image/jpeg');
  assert.deepEqual(body, JPEG);
});

test('repeated concurrent uploads leave one readable file', async () => {
  const user = await client.signInSubscriber();

  const responses = Array.from({length: 6}, () => user.putPhoto(PHOTO_ID));

  assert.deepEqual(await countStatusCodes(responses), {204: 6});
  const files = await client.listPhotoFiles();
  assert.deepEqual(
    files.filter(file => file.startsWith(user.userId)),
    [`${user.userId}/${PHOTO_ID}`],
  );
  assert.deepEqual((await user.getPhoto(PHOTO_ID)).body, JPEG);
});

test('a free account cannot upload', async () => {
  const user = await client.signIn();

  assert.equal(
    formatStatus(await user.putPhoto(PHOTO_ID)),
    '402 SUBSCRIPTION_REQUIRED',
  );
});

test("a member of a paid owner's household can upload", async () => {
  const {member} = await client.createFamily();

  assert.equal((await member.putPhoto(PHOTO_ID)).statusCode, 204);
});

test("the owner's lapse stops a member's uploads", async () => {
  const {owner, member} = await client.createFamily();

  await client.setPurchase(owner.purchaseToken, {isActive: false});

  assert.equal((await member.putPhoto(PHOTO_ID)).statusCode, 402);
});

test("a member's own subscription outlasts the owner's lapse", async () => {
  const {owner, member} = await client.createFamily();
  await member.putSubscription();

  await client.setPurchase(owner.purchaseToken, {isActive: false});

  assert.equal((await member.putPhoto(PHOTO_ID)).statusCode, 204);
});

test('a photo still downloads after a lapse', async () => {
  const user = await client.signInSubscriber();
  await user.putPhoto(PHOTO_ID);

  await client.setPurchase(user.purchaseToken, {isActive: false});

  assert.deepEqual((await user.getPhoto(PHOTO_ID)).body, JPEG);
});

test('a deleted photo is not found', async () => {
  const user = await client.signInSubscriber();
  await user.putPhoto(PHOTO_ID);

  await user.send('DELETE', `/photos/${PHOTO_ID}`);

  assert.equal(
    formatStatus(await user.getPhoto(PHOTO_ID)),
    '404 PHOTO_NOT_FOUND',
  );
});

test('deleting a photo that was never uploaded succeeds', async () => {
  const user = await client.signIn();

  const response = await user.send('DELETE', `/photos/${PHOTO_ID}`);

  assert.equal(response.statusCode, 204);
});

for (const [name, bytes, expectedStatus] of [
  ['exactly 5 MB', buildJpeg(5_242_880), '204'],
  ['a byte over 5 MB', buildJpeg(5_242_881), '413 PAYLOAD_TOO_LARGE'],
  ['a PNG', Buffer.from('\x89PNG\r\n', 'latin1'), '415 UNSUPPORTED_MEDIA_TYPE'],
  ['empty', Buffer.alloc(0), '415 UNSUPPORTED_MEDIA_TYPE'],
]) {
  test(`an upload that is ${name} gets ${expectedStatus}`, async () => {
    const user = await client.signInSubscriber();

    const response = await user.putPhoto(PHOTO_ID, bytes);

    assert.equal(formatStatus(response), expectedStatus);
  });
}

test('a photo id must be a UUID, so it cannot name a path', async () => {
  const user = await client.signInSubscriber();

  const {body} = await user.putPhoto(`..%2F${PHOTO_ID}`);

  assert.equal(body.message, 'params.id must be a UUID');
});
