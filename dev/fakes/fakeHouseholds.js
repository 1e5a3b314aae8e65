import {
  INVITE_CODE_LENGTH,
  MAX_HOUSEHOLD_MEMBERS,
  normalizeInviteCode,
} from '@pawtally/records';
import {assertRequest} from './fakeApiError.js';
import {createFakeRecordLog} from './fakeRecordLog.js';

const MAX_SYNC_RECORDS = 1000;

/** The household and sync routes. Each takes the caller's account first. */
export const createFakeHouseholds = ({
  clock,
  pageSize,
  generateId,
  getPurchase,
}) => {
  const householdsByInviteCode = new Map();
  let inviteCodeCount = 0;

  const replaceInviteCode = household => {
    inviteCodeCount += 1;
    householdsByInviteCode.delete(household.inviteCode);
    household.inviteCode = String(inviteCodeCount)
      .padStart(INVITE_CODE_LENGTH, '0')
      .replace(/\d/g, digit => 'ABCDEFGHJK'[digit]);
    householdsByInviteCode.set(household.inviteCode, household);
  };

  const serializeHousehold = ({id, owner, inviteCode, members}) => ({
    id,
    ownerId: owner.userId,
    inviteCode,
    subscriptionExpiresAt: getPurchase(owner).expiresAt,
    members: members.map(({userId, email, joinedAt}) => ({
      userId,
      email,
      joinedAt,
    })),
  });

  const addMember = (household, account) => {
    Object.assign(account, {household, joinedAt: clock.getNow()});
    household.members.push(account);
    return serializeHousehold(household);
  };

  const leaveHousehold = account => {
    const {household} = account;
    if (account === household.owner) {
      householdsByInviteCode.delete(household.inviteCode);
      for (const member of household.members) {
        member.household = null;
      }
    } else {
      household.members = household.members.filter(
        member => member !== account,
      );
      account.household = null;
    }
  };

  const routes = {
    createHousehold: account => {
      assertRequest(!account.household, 'ALREADY_IN_HOUSEHOLD');
      assertRequest(getPurchase(account)?.isActive, 'SUBSCRIPTION_REQUIRED');
      const household = {
        id: generateId(),
        owner: account,
        members: [],
        recordLog: createFakeRecordLog(),
      };
      replaceInviteCode(household);
      return addMember(household, account);
    },

    getHousehold: ({household}) => household && serializeHousehold(household),

    joinHousehold: (account, inviteCode) => {
      assertRequest(!account.household, 'ALREADY_IN_HOUSEHOLD');
      const household = householdsByInviteCode.get(
        normalizeInviteCode(inviteCode),
      );
      assertRequest(household, 'INVITE_CODE_NOT_FOUND');
      assertRequest(
        household.members.length < MAX_HOUSEHOLD_MEMBERS,
        'HOUSEHOLD_FULL',
      );
      return addMember(household, account);
    },

    removeMember: (account, householdId, userId) => {
      const {household} = account;
      assertRequest(household?.id === householdId, 'HOUSEHOLD_NOT_FOUND');
      const isSelf = userId === account.userId;
      assertRequest(isSelf || account === household.owner, 'FORBIDDEN');
      const member = household.members.find(other => other.userId === userId);
      assertRequest(member, 'MEMBER_NOT_FOUND');
      leaveHousehold(member);
      if (!isSelf) {
        replaceInviteCode(household);
      }
    },

    sync: (account, {householdId, cursor, changes = {}}) => {
      const {household} = account;
      const recordCount = Object.values(changes).flat().length;
      assertRequest(recordCount <= MAX_SYNC_RECORDS, 'PAYLOAD_TOO_LARGE');
      assertRequest(
        household && (householdId ?? household.id) === household.id,
        'HOUSEHOLD_NOT_FOUND',
      );
      const {owner, recordLog} = household;
      assertRequest(getPurchase(owner).isActive, 'SUBSCRIPTION_REQUIRED');
      assertRequest(cursor <= recordLog.getRevision(), 'CURSOR_AHEAD');
      account.recordLogs.add(recordLog);
      return recordLog.sync({
        cursor,
        changes,
        userId: account.userId,
        pageSize,
      });
    },
  };

  return {routes, leaveHousehold};
};
