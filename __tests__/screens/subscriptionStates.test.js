import {screen} from '@testing-library/react-native';
import {buildCat, buildVisit} from '../support/buildRecords';
import {actAndFlush, openTab, press, renderApp} from '../support/renderApp';

const tabby = buildCat({name: 'Tabby'});
const miso = buildCat({name: 'Miso'});

const renderWithEntitlement = async entitlement => {
  const app = await renderApp({
    now: '2027-03-30T12:00:00Z',
    tier: 'paid',
    cats: [tabby, miso],
    entries: [
      buildVisit({catId: tabby.id, at: '2027-03-28T12:00:00Z'}),
      buildVisit({catId: miso.id, at: '2027-03-30T08:00:00Z'}),
    ],
  });
  await actAndFlush(() => app.services.billing.setEntitlement(entitlement));
  return app;
};

describe('after a lapse', () => {
  beforeEach(() => renderWithEntitlement({tier: 'free'}));

  test('Home names the read-only cats', () => {
    expect(screen.getByText(/^Tabby is read-only/)).toBeVisible();
  });

  test("a read-only cat's tile is neutral", () => {
    expect(
      screen.getByRole('radio', {name: /^Tabby, 48 hours.*Read-only$/}),
    ).toHaveStyle({backgroundColor: '#222222'});
  });

  test('the writable cat is selected', () => {
    expect(screen.getByRole('heading', {name: 'Log for Miso'})).toBeVisible();
  });

  test('a read-only cat has no log buttons', async () => {
    await press(/^Tabby/, 'radio');

    expect(screen.getByText('Upgrade to log for Tabby')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Pee'})).toBeNull();
  });

  test('the writable cat can be changed once', async () => {
    await press('Change cat');
    await press('Tabby', 'radio');
    await press('Save');

    expect(screen.getByRole('heading', {name: 'Log for Tabby'})).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Change cat'})).toBeNull();
  });
});

describe('a day before renewal', () => {
  const entitlement = {
    tier: 'paid',
    renewsAt: Date.parse('2027-03-31T12:00:00Z'),
  };

  test('a tap on the fish says when the plan renews', async () => {
    await renderWithEntitlement(entitlement);

    await press('Your plan renews soon');

    expect(screen.getByText('Monthly plan, renews Mar 31')).toBeVisible();
  });

  test('the fish leads to the system subscription screen', async () => {
    const {services} = await renderWithEntitlement(entitlement);

    await press('Your plan renews soon');
    await press('Manage subscription');

    expect(services.billing.managementOpenCount).toBe(1);
  });

  test('the fish is gone once Home has lost focus', async () => {
    await renderWithEntitlement(entitlement);
    expect(screen.getByLabelText('Your plan renews soon')).toBeVisible();

    await openTab('Cats');
    await openTab('Home');

    expect(
      screen.queryByRole('button', {name: 'Your plan renews soon'}),
    ).toBeNull();
  });
});
