import {
  createHousehold,
  leaveHousehold,
} from '../../../src/store/account/householdThunks';
import {shareCats} from '../../../src/store/cats/catThunks';
import {selectEntries} from '../../../src/store/entries/entrySelectors';
import {addEntry} from '../../../src/store/entries/entryThunks';
import {runSync} from '../../../src/store/sync/syncThunks';
import {buildCat} from '../../support/buildRecords';
import {joinOwner, startMember, startOwner} from '../../support/household';
import {startTestServer} from '../../support/startTestServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.stop());

test("a member's copy of a cat does not upload the owner's private entries", async () => {
  const [sharedCat, privateCat] = [buildCat(), buildCat({name: 'Miso'})];
  const owner = await startOwner(server, {cats: [sharedCat, privateCat]});
  const member = await startMember(server, owner);
  await owner.dispatch(leaveHousehold());
  await owner.dispatch(
    addEntry({catId: privateCat.id, kind: 'pee', note: 'Secret note'}),
  );
  await owner.dispatch(createHousehold([sharedCat.id]));
  await joinOwner(member, owner);

  await member.dispatch(shareCats([privateCat.id]));
  await member.dispatch(runSync());
  await owner.dispatch(runSync());
  await member.dispatch(runSync());

  expect(member.select(selectEntries, privateCat.id)).toEqual([]);
});
