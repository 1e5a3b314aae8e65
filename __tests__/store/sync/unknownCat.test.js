import {signOut} from '../../../src/store/account/accountThunks';
import {selectEntries} from '../../../src/store/entries/entrySelectors';
import {addEntry, moveEntryToCat} from '../../../src/store/entries/entryThunks';
import {runSync} from '../../../src/store/sync/syncThunks';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {
  signInPhone,
  startHousehold,
  startMember,
} from '../../support/household';

const sharedCat = buildCat({name: 'Tabby'});
const privateCat = buildCat({name: 'Secret'});

describe('an unknown-cat entry from before joining', () => {
  const visit = buildVisit({catId: null, kind: 'attempt', note: 'Secret note'});

  const assignToPrivateCat = async () => {
    const {backend, owner} = await startHousehold({cats: [sharedCat]});
    const member = await startMember(backend, owner, {
      cats: [privateCat],
      entries: [visit],
    });
    const sync = jest.spyOn(member.services.apiClient, 'sync');
    const movedVisit = await member.dispatch(
      moveEntryToCat(visit.id, privateCat.id),
    );
    return {member, movedVisit, sync};
  };

  test('reaches no request when it is assigned to a private cat', async () => {
    const {sync} = await assignToPrivateCat();

    expect(JSON.stringify(sync.mock.calls)).not.toContain('attempt');
  });

  test('reaches no request when that assignment is undone', async () => {
    const {member, movedVisit, sync} = await assignToPrivateCat();

    await member.dispatch(moveEntryToCat(movedVisit.id, null));

    expect(JSON.stringify(sync.mock.calls)).not.toContain('Secret note');
  });
});

test('a queued unknown-cat entry is sent after another member signs in on a phone with a private cat', async () => {
  const {backend, owner} = await startHousehold({cats: [sharedCat]});
  const phone = await startMember(backend, owner, {
    cats: [{...privateCat, archived: true}],
  });
  await phone.dispatch(signOut());
  await phone.dispatch(
    addEntry({catId: null, kind: 'pee', conditions: ['blood']}),
  );

  await signInPhone(phone, backend, 'member@example.com');
  await owner.dispatch(runSync());

  expect(owner.select(selectEntries, null)).toHaveLength(1);
});

test('two members who assign one entry to the same cat leave one entry', async () => {
  const visit = buildVisit({catId: null});
  const {owner, member} = await startHousehold({
    cats: [sharedCat],
    entries: [visit],
  });

  await owner.dispatch(moveEntryToCat(visit.id, sharedCat.id));
  await member.dispatch(moveEntryToCat(visit.id, sharedCat.id));

  expect(member.select(selectEntries, sharedCat.id)).toHaveLength(1);
});
