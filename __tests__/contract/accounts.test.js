import {describeBackends, expectRefusal} from './support/describeBackends';

describeBackends(({createPhone, signIn, createSubscriber, readCode}) => {
  test('an address is one account in any case and with spaces around it', async () => {
    const first = await signIn('ana@example.com');
    const second = await signIn(' Ana@Example.COM ');

    expect(second.userId).toBe(first.userId);
  });

  test('a malformed address is refused', async () => {
    await expectRefusal(
      createPhone().client.requestCode('ana.example.com'),
      'INVALID_EMAIL',
      400,
    );
  });

  test('a code works once', async () => {
    const {client, email} = await signIn();

    await expectRefusal(
      client.verifyCode(email, await readCode(email)),
      'INVALID_CODE',
      401,
    );
  });

  test('an offline phone gets a network error and stays signed in', async () => {
    const {client, networkStatus} = await signIn();

    networkStatus.setConnected(false);
    await expectRefusal(client.getHousehold(), 'NETWORK_ERROR', null);
    networkStatus.setConnected(true);

    expect(await client.getHousehold()).toBeNull();
  });

  test('sign-out ends the session of that phone only', async () => {
    const first = await signIn();
    const second = await signIn(first.email);

    await first.client.signOut();

    await expectRefusal(first.client.getHousehold(), 'SIGN_IN_REQUIRED', 401);
    expect(await second.client.getHousehold()).toBeNull();
  });

  test('deleting the account signs out its other phones', async () => {
    const first = await signIn();
    const second = await signIn(first.email);

    await first.client.deleteAccount();

    await expectRefusal(second.client.getHousehold(), 'SIGN_IN_REQUIRED', 401);
  });

  test("a deleted account's address starts a new account", async () => {
    const deleted = await signIn();
    await deleted.client.deleteAccount();

    expect((await signIn(deleted.email)).userId).not.toBe(deleted.userId);
  });

  test('an active purchase gives the paid tier', async () => {
    const {client} = await signIn();

    expect(
      await client.putSubscription({platform: 'ios', purchaseToken: 'dev-1'}),
    ).toEqual({
      tier: 'paid',
      plan: 'monthly',
      renewsAt: expect.any(Number),
      autoRenew: true,
    });
  });

  test('an unknown purchase is refused', async () => {
    const {client} = await signIn();

    await expectRefusal(
      client.putSubscription({platform: 'ios', purchaseToken: 'unknown'}),
      'SUBSCRIPTION_REQUIRED',
      402,
    );
  });

  test('a purchase belongs to one account', async () => {
    const {purchaseToken} = await createSubscriber();
    const {client} = await signIn();

    await expectRefusal(
      client.putSubscription({platform: 'ios', purchaseToken}),
      'PURCHASE_IN_USE',
      409,
    );
  });
});
