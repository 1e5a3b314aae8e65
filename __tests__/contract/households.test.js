import {describeBackends, expectRefusal} from './support/describeBackends';

describeBackends(({signIn, createOwner, createMember}) => {
  test('creating a household needs a subscription', async () => {
    const {client} = await signIn();

    await expectRefusal(client.createHousehold(), 'SUBSCRIPTION_REQUIRED', 402);
  });

  test('an invite code in lower case with a dash joins the household', async () => {
    const owner = await createOwner();
    const member = await signIn();
    const typedCode = owner.household.inviteCode
      .toLowerCase()
      .replace(/^..../, '$&-');

    expect(await member.client.joinHousehold(typedCode)).toEqual({
      id: owner.household.id,
      ownerId: owner.userId,
      inviteCode: expect.stringMatching(/^[^0O1IL]{8}$/),
      subscriptionExpiresAt: expect.any(Number),
      members: [
        {
          userId: owner.userId,
          email: owner.email,
          joinedAt: expect.any(Number),
        },
        {
          userId: member.userId,
          email: member.email,
          joinedAt: expect.any(Number),
        },
      ],
    });
  });

  test('an account is in at most one household', async () => {
    const {client} = await createOwner();
    const {household} = await createOwner();

    await expectRefusal(client.createHousehold(), 'ALREADY_IN_HOUSEHOLD', 409);
    await expectRefusal(
      client.joinHousehold(household.inviteCode),
      'ALREADY_IN_HOUSEHOLD',
      409,
    );
  });

  test('a seventh member is refused', async () => {
    const owner = await createOwner();
    await Promise.all(Array.from({length: 5}, () => createMember(owner)));

    await expectRefusal(createMember(owner), 'HOUSEHOLD_FULL', 409);
  });

  test('a removed member cannot rejoin with the old invite code', async () => {
    const owner = await createOwner();
    const member = await createMember(owner);

    await owner.client.removeMember(owner.household.id, member.userId);

    await expectRefusal(
      member.client.joinHousehold(owner.household.inviteCode),
      'INVITE_CODE_NOT_FOUND',
      404,
    );
  });

  test('a member who leaves does not change the invite code', async () => {
    const owner = await createOwner();
    const member = await createMember(owner);

    await member.client.removeMember(owner.household.id, member.userId);

    expect(await owner.client.getHousehold()).toEqual(owner.household);
  });

  test('a member cannot remove another', async () => {
    const owner = await createOwner();
    const {client} = await createMember(owner);

    await expectRefusal(
      client.removeMember(owner.household.id, owner.userId),
      'FORBIDDEN',
      403,
    );
  });

  test('removing an account that is not a member is refused', async () => {
    const {client, household} = await createOwner();
    const {userId} = await signIn();

    await expectRefusal(
      client.removeMember(household.id, userId),
      'MEMBER_NOT_FOUND',
      404,
    );
  });

  test('an owner who leaves dissolves the household', async () => {
    const owner = await createOwner();
    const member = await createMember(owner);

    await owner.client.removeMember(owner.household.id, owner.userId);

    expect(await member.client.getHousehold()).toBeNull();
  });

  test("deleting the owner's account dissolves the household", async () => {
    const owner = await createOwner();
    const member = await createMember(owner);

    await owner.client.deleteAccount();

    expect(await member.client.getHousehold()).toBeNull();
  });
});
