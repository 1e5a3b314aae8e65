import {screen} from '@testing-library/react-native';
import {selectHousehold} from '../../src/store/account/accountSlice';
import {buildCat} from '../support/buildRecords';
import {startMember, startOwner} from '../support/household';
import {
  actAndFlush,
  completeSignIn,
  fillField,
  launchApp,
  openTab,
  press,
  renderApp,
  waitUntil,
} from '../support/renderApp';
import {startTestServer} from '../support/startTestServer';

const tabby = buildCat({name: 'Tabby'});

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.stop());

test('check 9: a visit logged offline reaches the other member after reconnecting', async () => {
  const owner = await startOwner(server, {cats: [tabby]});
  const member = await startMember(server, owner, {
    email: 'offline@example.com',
  });
  owner.stop();
  member.stop();

  member.services.networkStatus.setConnected(false);
  await launchApp(member.services);
  await press('Pee');
  await press('Save');
  await openTab('Settings');
  await press('Family');
  expect(screen.getByText(/1 change waiting/)).toBeVisible();
  await actAndFlush(() => member.services.networkStatus.setConnected(true));
  await waitUntil(() => screen.getByText('Up to date'));
  screen.unmount();

  await launchApp(owner.services);
  await waitUntil(() =>
    expect(screen.getByRole('radio', {name: /^Tabby, 0 hours/})).toBeVisible(),
  );
});

test('check 10: a seventh person is refused with "Household full"', async () => {
  const owner = await startOwner(server, {cats: [tabby]});
  await Promise.all(Array.from({length: 5}, () => startMember(server, owner)));
  await renderApp({serverUrl: server.url});
  await press('Continue');
  await press('Join a household');
  await press('Sign in');
  await completeSignIn(server, 'seventh@example.com');

  await fillField('Invite code', owner.select(selectHousehold).inviteCode);
  await press('Join');

  await waitUntil(() =>
    expect(screen.getByRole('alert', {name: 'Household full'})).toBeVisible(),
  );
});

test('check 11: deleting the account returns to Onboarding and erases the photos on the server', async () => {
  await renderApp({serverUrl: server.url, tier: 'paid', cats: [tabby]});
  await press('Pee');
  await press('Add a photo');
  await press('Take a photo');
  await press('Save');
  await openTab('Settings');
  await press('Sign in');
  await completeSignIn(server, 'photos@example.com');
  // The upload can finish, and render, while `listPhotoFiles` is pending.
  await waitUntil(() =>
    actAndFlush(async () =>
      expect(await server.listPhotoFiles()).toHaveLength(1),
    ),
  );

  await press('Delete account');
  await press('Delete everything');

  await waitUntil(() =>
    expect(screen.getByRole('button', {name: 'Continue'})).toBeVisible(),
  );
  expect(await server.listPhotoFiles()).toEqual([]);
});
