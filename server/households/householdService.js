import {MAX_HOUSEHOLD_MEMBERS} from '@pawtally/records';
import {runAccountTransaction} from '../accounts/runAccountTransaction.js';
import {createRateLimiter} from '../auth/rateLimiter.js';
import {ApiError} from '../http/errors.js';
import {
  countMembers,
  deleteHousehold,
  deleteMember,
  findHousehold,
  insertHousehold,
  insertMember,
  lockHousehold,
  lockHouseholdByInviteCode,
  replaceInviteCode,
} from './householdQueries.js';

export const createHouseholdNotFoundError = () =>
  new ApiError('HOUSEHOLD_NOT_FOUND', 'The account is in no such household');

const requireNoHousehold = async (transaction, userId) => {
  if ((await findHousehold(transaction, userId)) !== null) {
    throw new ApiError(
      'ALREADY_IN_HOUSEHOLD',
      'The account is already in a household',
    );
  }
};

export const createHouseholdService = ({database, subscriptions}) => {
  const wrongCodeLimiter = createRateLimiter({
    database,
    name: 'wrong invite codes',
    maxPerHour: 10,
  });

  const getHousehold = async ({userId, ownerId}) => {
    if (ownerId !== null) {
      await subscriptions.refreshSubscription(ownerId);
    }
    const household = await findHousehold(database, userId);
    if (household === null) {
      throw createHouseholdNotFoundError();
    }
    return household;
  };

  const createHousehold = async userId => {
    // Read first, so that no transaction stays open while the store answers.
    const isSubscriber = await subscriptions.isSubscriber(userId);
    return runAccountTransaction(database, userId, async transaction => {
      await requireNoHousehold(transaction, userId);
      if (!isSubscriber) {
        throw new ApiError(
          'SUBSCRIPTION_REQUIRED',
          'Creating a household requires an active subscription',
        );
      }
      const householdId = await insertHousehold(transaction, userId);
      await insertMember(transaction, {householdId, userId});
      return findHousehold(transaction, userId);
    });
  };

  const addMember = (userId, inviteCode) =>
    runAccountTransaction(database, userId, async transaction => {
      await requireNoHousehold(transaction, userId);
      const householdId = await lockHouseholdByInviteCode(
        transaction,
        inviteCode,
      );
      if (householdId === null) {
        throw new ApiError(
          'INVITE_CODE_NOT_FOUND',
          'inviteCode matches no household',
        );
      }
      const memberCount = await countMembers(transaction, householdId);
      if (memberCount >= MAX_HOUSEHOLD_MEMBERS) {
        throw new ApiError('HOUSEHOLD_FULL', 'Household full');
      }
      await insertMember(transaction, {householdId, userId});
      return findHousehold(transaction, userId);
    });

  // Each attempt is counted in advance, so concurrent guesses obey the limit.
  const joinHousehold = async (userId, inviteCode) => {
    await wrongCodeLimiter.consumeQuota(userId);
    let isWrongCode = false;
    try {
      return await addMember(userId, inviteCode);
    } catch (error) {
      isWrongCode = error.code === 'INVITE_CODE_NOT_FOUND';
      throw error;
    } finally {
      if (!isWrongCode) {
        await wrongCodeLimiter.refundQuota(userId);
      }
    }
  };

  const removeMember = async (caller, {householdId, userId}) => {
    if (householdId !== caller.householdId) {
      throw createHouseholdNotFoundError();
    }
    const isLeaving = userId === caller.userId;
    if (!isLeaving && caller.userId !== caller.ownerId) {
      throw new ApiError('FORBIDDEN', 'Only the owner can remove a member');
    }
    if (userId === caller.ownerId) {
      await deleteHousehold(database, householdId);
      return;
    }
    await database.runTransaction(async transaction => {
      await lockHousehold(transaction, householdId);
      if (!(await deleteMember(transaction, {householdId, userId}))) {
        throw new ApiError('MEMBER_NOT_FOUND', `${userId} is not a member`);
      }
      if (!isLeaving) {
        await replaceInviteCode(transaction, householdId);
      }
    });
  };

  return {getHousehold, createHousehold, joinHousehold, removeMember};
};
