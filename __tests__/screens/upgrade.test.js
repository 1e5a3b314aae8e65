import {screen} from '@testing-library/react-native';
import {buildCat} from '../support/buildRecords';
import {actAndFlush, openTab, press, renderApp} from '../support/renderApp';

const openUpgrade = async ({outcome = 'success'} = {}) => {
  const {services} = await renderApp({cats: [buildCat()]});
  services.billing.setOutcome(outcome);
  await openTab('Cats');
  await press('Add cat');
  return services;
};

test("the plans show the store's prices", async () => {
  await openUpgrade();

  expect(
    screen.getByRole('radio', {name: 'Yearly, $24.99 a year'}),
  ).toBeVisible();
  expect(
    screen.getByRole('radio', {name: 'Monthly, $2.99 a month'}),
  ).toBeVisible();
});

test('the yearly plan is selected by default', async () => {
  await openUpgrade();

  expect(screen.getByRole('radio', {name: /^Yearly/})).toBeChecked();
});

test('a purchase opens the feature that was locked', async () => {
  await openUpgrade();

  await press('Subscribe');

  expect(screen.getByRole('heading', {name: 'New cat'})).toBeVisible();
});

test('a cancelled purchase shows no error', async () => {
  await openUpgrade({outcome: 'cancel'});

  await press('Subscribe');

  expect(screen.getByRole('button', {name: 'Subscribe'})).not.toBeBusy();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a pending purchase unlocks once the store approves it', async () => {
  const {billing} = await openUpgrade({outcome: 'pending'});
  await press('Subscribe');
  expect(
    screen.getByRole('heading', {name: 'Waiting for the store'}),
  ).toBeVisible();

  await actAndFlush(() => billing.setEntitlement({tier: 'paid'}));

  expect(screen.getByRole('heading', {name: 'New cat'})).toBeVisible();
});

test.each([
  ['STORE_UNAVAILABLE', /The store cannot be reached/],
  ['PURCHASE_REFUSED', /did not complete the purchase/],
])('a purchase that fails with %s says so', async (code, message) => {
  const {billing} = await openUpgrade();
  jest.spyOn(billing, 'purchase').mockRejectedValue({code});

  await press('Subscribe');

  expect(screen.getByRole('alert', {name: message})).toBeVisible();
});

test('prices that failed to load can be retried', async () => {
  const {billing} = await openUpgrade({outcome: 'error'});

  billing.setOutcome('success');
  await press('Try again');

  expect(screen.getByRole('button', {name: 'Subscribe'})).toBeVisible();
});

test('restoring with no subscription says so', async () => {
  await openUpgrade();

  await press('Restore purchase');

  expect(
    screen.getByRole('alert', {name: /no active subscription/}),
  ).toBeVisible();
});

test('the terms and the privacy policy open', async () => {
  const {links} = await openUpgrade();

  await press('Terms', 'link');
  await press('Privacy', 'link');

  expect(links.openedUrls).toEqual([
    'https://pawtally.test/terms',
    'https://pawtally.test/privacy',
  ]);
});

test('a subscriber can change plan', async () => {
  await renderApp({
    now: '2027-03-30T12:00:00Z',
    tier: 'paid',
    cats: [buildCat()],
  });
  await openTab('Settings');
  await press('Subscription');

  await press(/^Yearly/, 'radio');
  await press('Change plan');

  expect(screen.getByText('Yearly plan, renews Mar 29, 2028')).toBeVisible();
});

test('a dismissed restore shows no error', async () => {
  const {billing} = await openUpgrade();
  jest.spyOn(billing, 'restore').mockResolvedValue(null);

  await press('Restore purchase');

  expect(billing.restore).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
});
