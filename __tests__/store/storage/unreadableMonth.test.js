import {createHousehold} from '../../../src/store/account/householdThunks';
import {selectCatAnomalies} from '../../../src/store/anomalies/anomaliesSlice';
import {selectEntries} from '../../../src/store/entries/entrySelectors';
import {
  addEntry,
  deleteEntry,
  editEntry,
} from '../../../src/store/entries/entryThunks';
import {selectReport} from '../../../src/store/report/reportSelectors';
import {buildCat, parseDay} from '../../support/buildRecords';
import {createBackend, signInPhone, startMember} from '../../support/household';
import {createPhone, startStore} from '../../support/phone';

const cat = buildCat();
const logBlood = () =>
  addEntry({catId: cat.id, kind: 'pee', conditions: ['blood']});

const startWithUnreadableMonth = async (month, backend) => {
  const services = await createPhone({tier: 'paid', cats: [cat], backend});
  services.storage.values.set(`entries/${cat.id}/${month}`, '[');
  return startStore(services);
};

describe('with an unreadable month that no rule reads', () => {
  test('an undo retracts the anomaly', async () => {
    const phone = await startWithUnreadableMonth('2024-01');
    const visit = await phone.dispatch(logBlood());

    await phone.dispatch(deleteEntry(visit.id));

    expect(phone.select(selectCatAnomalies, cat.id)).toHaveLength(0);
  });

  test('backdating an entry corrects the onset date in the report', async () => {
    const phone = await startWithUnreadableMonth('2024-01');
    const visit = await phone.dispatch(logBlood());

    await phone.dispatch(
      editEntry(visit.id, {at: Date.parse('2027-03-28T08:00:00Z')}),
    );

    const range = {
      firstDay: parseDay('2027-03-01'),
      lastDay: parseDay('2027-03-30'),
    };
    expect(
      phone
        .select(selectReport, cat.id, range)
        .anomalies.find(({type}) => type === 'blood').onsetDay,
    ).toBe(parseDay('2027-03-28'));
  });
});

test('sharing a cat sends the readable entries of a month with an unreadable row', async () => {
  const backend = createBackend();
  const owner = await startWithUnreadableMonth('2027-03', backend);
  await owner.dispatch(logBlood());
  await signInPhone(owner, backend, 'owner@example.com');

  await owner.dispatch(createHousehold([cat.id]));
  const member = await startMember(backend, owner);

  expect(member.select(selectEntries, cat.id)).toHaveLength(1);
});
