import {screen} from '@testing-library/react-native';
import {buildCat, buildVisit, buildWeight} from '../support/buildRecords';
import {actAndFlush, press} from '../support/renderApp';
import {renderCalendar, tabby} from './support/renderCalendar';

const catId = tabby.id;

const getHeading = name => screen.getByRole('heading', {name});

test('a red day states each reason with its figures', async () => {
  const pees = ['17', '18', '19', '20'].map(date =>
    buildVisit({catId, at: `2027-03-${date}T08:00:00Z`}),
  );
  await renderCalendar({
    entries: [
      ...pees,
      buildVisit({catId, at: '2027-03-20T18:42:00Z', conditions: ['blood']}),
    ],
  });

  await press('March 20, concern, 2 pees');

  expect(getHeading('Why this day is red')).toBeVisible();
  expect(
    screen.getByText(
      'Blood was logged at 6:42 PM. 2 pees logged, against Tabby’s usual 1.',
    ),
  ).toBeVisible();
});

test('a weight is listed on a day that stays blank', async () => {
  await renderCalendar({
    entries: [buildWeight({catId, at: '2027-03-20T08:00:00Z', grams: 4200})],
  });

  await press('March 20, no logs');

  expect(getHeading('Why this day is blank')).toBeVisible();
  expect(screen.getByLabelText('Weight, 8:00 AM, 4.2 kg')).toBeVisible();
});

test('an entry of an unknown cat is listed apart and leaves the shade alone', async () => {
  await renderCalendar({
    entries: [
      buildVisit({catId, at: '2027-03-20T08:00:00Z'}),
      buildVisit({catId: null, at: '2027-03-20T09:00:00Z', color: 'red'}),
    ],
  });

  await press('March 20, usual, 1 pee');

  expect(getHeading('Cat unknown')).toBeVisible();
  expect(screen.getByLabelText('Pee, 9:00 AM, Red')).toBeVisible();
});

test('an entry added to a past day shades that day', async () => {
  await renderCalendar();
  await press('March 20, no logs');

  await press('Add an entry');
  await press('Vomit');
  await press('Save');
  expect(screen.getByText('Vomit was logged at 12:00 PM.')).toBeVisible();

  await press('Back');
  expect(screen.getByLabelText('March 20, watch, 0 pees')).toBeVisible();
});

test('removing blood in the editor turns the day green', async () => {
  await renderCalendar({
    entries: [
      buildVisit({catId, at: '2027-03-20T08:00:00Z', conditions: ['blood']}),
    ],
  });
  await press('March 20, concern, 1 pee');

  await press('Pee, 8:00 AM, Blood');
  await press('Blood', 'checkbox');
  await press('Save');

  expect(getHeading('Why this day is green')).toBeVisible();
});

test('adding an entry for a read-only cat opens Upgrade', async () => {
  await renderCalendar({
    cats: [tabby, buildCat({name: 'Miso'})],
    entries: [buildVisit({catId, at: '2027-03-30T08:00:00Z'})],
  });
  await press(/Tabby/);
  await press(/^Miso/, 'radio');
  await press('March 20, no logs');

  await press('Add an entry');

  expect(getHeading('Upgrade')).toBeVisible();
});

test('a lapse hides an open day that is over 30 days old', async () => {
  const {services} = await renderCalendar({
    tier: 'paid',
    entries: [buildVisit({catId, at: '2027-02-28T08:00:00Z'})],
  });
  await press('Earlier days');
  await press('February 28, usual, 1 pee');

  await actAndFlush(() => services.billing.setEntitlement({tier: 'free'}));

  expect(getHeading('This day is hidden')).toBeVisible();
  expect(screen.queryByLabelText('Pee, 8:00 AM')).toBeNull();
});

test('the oldest day of the free tier is hidden at midnight', async () => {
  const {resumeAt} = await renderCalendar({
    entries: [buildVisit({catId, at: '2027-03-01T00:00:00Z'})],
  });
  await press('March 1, usual, 1 pee');
  expect(screen.getByLabelText('Pee, 12:00 AM')).toBeVisible();

  await resumeAt('2027-03-31T00:00:00Z');

  expect(getHeading('This day is hidden')).toBeVisible();
});

test('after a lapse an alert keeps its red day without quoting a hidden entry', async () => {
  const {services} = await renderCalendar({
    tier: 'paid',
    entries: [
      buildWeight({catId, at: '2027-01-04T08:00:00Z', grams: 4800}),
      buildWeight({catId, at: '2027-03-30T07:00:00Z', grams: 4200}),
      buildVisit({catId, at: '2027-03-30T08:00:00Z'}),
    ],
  });
  await press('March 30, concern, 1 pee');
  expect(screen.getByText(/^Alert: .*4\.8 kg/)).toBeVisible();

  await actAndFlush(() => services.billing.setEntitlement({tier: 'free'}));

  expect(getHeading('Why this day is red')).toBeVisible();
  expect(screen.queryByText(/4\.8 kg|Jan 4/)).toBeNull();
});
