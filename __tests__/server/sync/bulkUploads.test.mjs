import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout} from 'node:timers/promises';
import {buildVisit} from '../../support/buildRecords.js';
import {countStatusCodes, createTestClient} from '../support/testClient.mjs';

const client = await createTestClient();

const buildChanges = () => ({
  visits: Array.from({length: 500}, () => buildVisit()),
});

test('refused bulk uploads do not stop those queued behind them', async () => {
  const {owner} = await client.createFamily();
  const stranger = await client.signIn();

  const responses = [stranger, stranger, owner, owner, owner].map(user =>
    user.sync(buildChanges()),
  );

  assert.deepEqual(await countStatusCodes(responses), {200: 3, 404: 2});
  assert.equal((await owner.sync()).body.latestCursor, 1500);
});

test("a slow store does not delay another household's bulk upload", async context => {
  const {owner: waitingOwner} = await client.createFamily();
  const {owner} = await client.createFamily();
  await client.setPurchase(waitingOwner.purchaseToken, {isActive: false});
  let resolveVerdict;
  const verdict = new Promise(resolve => {
    resolveVerdict = resolve;
  });
  const {mock} = context.mock.method(
    client.storeVerifier,
    'verifyPurchase',
    () => verdict,
  );
  const waitingResponses = [1, 2].map(() => waitingOwner.sync(buildChanges()));
  while (mock.callCount() < 2) {
    await setTimeout(10);
  }

  const response = await owner.sync(buildChanges());
  resolveVerdict({isActive: false});

  assert.equal(response.statusCode, 200);
  assert.deepEqual(await countStatusCodes(waitingResponses), {402: 2});
});
