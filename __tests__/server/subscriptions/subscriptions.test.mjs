import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {test} from 'node:test';
import {buildVisit} from '../../support/buildRecords.js';
import {
  countStatusCodes,
  createTestClient,
  formatStatus,
} from '../support/testClient.mjs';

const HOUR_MS = 3_600_000;

const client = await createTestClient();

const advanceTime = ({userId}, hours) =>
  client.query(
    `UPDATE subscriptions SET
       expires_at = expires_at - make_interval(hours => $2),
       next_check_at = next_check_at - make_interval(hours => $2)
     WHERE user_id = $1`,
    [userId, hours],
  );

const createFamilyExpiringInAnHour = async () => {
  const family = await client.createFamily();
  client.setVerdict(family.owner.purchaseToken, {
    expiresAt: Date.now() + HOUR_MS,
  });
  await family.owner.putSubscription();
  return family;
};

test("an active purchase returns the store's entitlement", async () => {
  const user = await client.signIn();
  client.setVerdict(user.purchaseToken, {
    plan: 'yearly',
    expiresAt: 4102444800000,
    autoRenew: false,
  });

  const {body} = await user.putSubscription();

  assert.deepEqual(body, {
    tier: 'paid',
    plan: 'yearly',
    renewsAt: 4102444800000,
    autoRenew: false,
  });
});

test('a purchase that the store does not confirm gets 402', async () => {
  const user = await client.signIn();

  const response = await user.putSubscription('unknown-token');

  assert.equal(formatStatus(response), '402 SUBSCRIPTION_REQUIRED');
});

test("an old, inactive token does not end the account's current purchase", async () => {
  const {owner} = await client.createFamily();

  await owner.putSubscription('replaced-token');

  assert.equal((await owner.sync()).statusCode, 200);
});

test('a token of 16,000 characters is stored', async () => {
  const user = await client.signIn();
  const token = `dev-${randomBytes(7998).toString('hex')}`;

  assert.equal((await user.putSubscription(token)).statusCode, 200);
});

test('a store outage gets 503, not a refusal', async () => {
  const user = await client.signIn();
  client.setVerdict(user.purchaseToken, new Error('timeout'));

  assert.equal(
    formatStatus(await user.putSubscription()),
    '503 STORE_UNAVAILABLE',
  );
});

test("a stranger cannot take another account's purchase", async () => {
  const {purchaseToken} = await client.signInSubscriber();
  const stranger = await client.signIn();

  const response = await stranger.putSubscription(purchaseToken);

  assert.equal(formatStatus(response), '409 PURCHASE_IN_USE');
});

test('a token stays bound when the store changes its purchaseId', async () => {
  const {purchaseToken} = await client.signInSubscriber();
  const stranger = await client.signIn();
  client.setVerdict(purchaseToken, {purchaseId: 'changed'});

  const response = await stranger.putSubscription(purchaseToken);

  assert.equal(formatStatus(response), '409 PURCHASE_IN_USE');
});

test('concurrent requests bind a purchase to one account', async () => {
  const users = await Promise.all([1, 2, 3, 4].map(() => client.signIn()));

  const responses = users.map(user => user.putSubscription('dev-shared'));

  assert.deepEqual(await countStatusCodes(responses), {200: 1, 409: 3});
});

test('a lapse stops sync for the whole household', async () => {
  const {owner, member} = await client.createFamily();

  await client.setPurchase(owner.purchaseToken, {isActive: false});

  assert.equal(formatStatus(await member.sync()), '402 SUBSCRIPTION_REQUIRED');
  assert.equal(formatStatus(await owner.sync()), '402 SUBSCRIPTION_REQUIRED');
});

test('a lapse removes nothing, and renewal accepts what waited', async () => {
  const {owner, member} = await client.createFamily();
  const waitingVisit = buildVisit({note: 'during'});
  await owner.sync({visits: [buildVisit({note: 'before'})]});
  await client.setPurchase(owner.purchaseToken, {isActive: false});
  await member.sync({visits: [waitingVisit]});

  await client.setPurchase(owner.purchaseToken, {isActive: true});
  await member.sync({visits: [waitingVisit]});

  const {visits} = await owner.pullChanges();
  assert.deepEqual(visits.map(({note}) => note).sort(), ['before', 'during']);
});

test("a renewal reaches a member without the owner's phone", async () => {
  const {owner, member} = await createFamilyExpiringInAnHour();
  client.setVerdict(owner.purchaseToken, {expiresAt: 4102444800000});
  await advanceTime(owner, 2);

  const {body} = await member.getHousehold();

  assert.equal(body.subscriptionExpiresAt, 4102444800000);
});

for (const [hoursPastExpiry, expectedStatus] of [
  [71, 200],
  [73, 402],
]) {
  test(`with the store unreachable, sync gets ${expectedStatus} ${hoursPastExpiry} hours past the expiry`, async () => {
    const {owner, member} = await createFamilyExpiringInAnHour();
    client.setVerdict(owner.purchaseToken, new Error('timeout'));

    await advanceTime(owner, 1 + hoursPastExpiry);

    assert.equal((await member.sync()).statusCode, expectedStatus);
  });
}

test('a store outage does not revive a lapsed subscription', async () => {
  const {owner} = await client.createFamily();
  await client.setPurchase(owner.purchaseToken, {isActive: false});
  await owner.sync();

  await client.setPurchase(owner.purchaseToken, new Error('timeout'));

  assert.equal((await owner.sync()).statusCode, 402);
});

test('a refund is noticed after a day', async () => {
  const {owner} = await client.createFamily();
  client.setVerdict(owner.purchaseToken, {isActive: false});

  await advanceTime(owner, 25);

  assert.equal((await owner.sync()).statusCode, 402);
});

test("a lapsed household's repeated syncs ask the store once", async context => {
  const {owner} = await client.createFamily();
  await client.setPurchase(owner.purchaseToken, {isActive: false});
  const {mock} = context.mock.method(client.storeVerifier, 'verifyPurchase');

  await owner.sync();
  await owner.sync();

  assert.equal(mock.callCount(), 1);
});
