import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {
  createHousehold,
  fillField,
  joinHousehold,
  press,
} from './support/actions.mjs';
import {startPreview} from './support/preview.mjs';

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview?.stop());

const addFirstCat = async page => {
  await press(page, 'Continue');
  await fillField(page, 'Name', 'Tabby');
  await press(page, 'Add cat');
};

const logPee = async page => {
  await press(page, 'Pee');
  await press(page, 'Save');
};

test('the first run adds a cat, logs a pee and keeps it across a restart', async () => {
  const page = await preview.openPhone();

  await addFirstCat(page);
  await logPee(page);
  await page.reload();

  assert.match(await page.getByRole('radio').innerText(), /^Tabby\n0h\n/);
  assert.deepEqual(preview.pageErrors, []);
});

test('a visit logged offline reaches a second phone after reconnecting', async () => {
  const owner = await preview.openPhone({tier: 'paid'});
  await addFirstCat(owner);
  const inviteCode = await createHousehold(preview, owner, 'owner@example.com');
  await press(owner, 'Back');
  await press(owner, 'Home', 'tab');
  const member = await preview.openPhone();
  await joinHousehold(preview, member, 'member@example.com', inviteCode);

  await member.evaluate(() => window.phone.setOffline(true));
  await logPee(member);
  await member.evaluate(() => window.phone.setOffline(false));

  // The owner's phone polls every 30 seconds.
  await owner
    .getByText('Logged by member@example.com')
    .waitFor({timeout: 90_000});
  assert.match(await owner.getByRole('radio').innerText(), /^Tabby\n0h\n/);
  assert.deepEqual(preview.pageErrors, []);
});
