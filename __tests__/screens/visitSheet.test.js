import {screen, userEvent} from '@testing-library/react-native';
import {buildCat, buildVisit} from '../support/buildRecords';
import {
  advanceTimers,
  fillField,
  pickTime,
  press,
  renderApp,
} from '../support/renderApp';

const tabby = buildCat({name: 'Tabby'});
const miso = buildCat({name: 'Miso'});

const logPee = async options => {
  const app = await renderApp({
    now: '2027-03-30T12:00:00Z',
    cats: [tabby],
    ...options,
  });
  await press('Pee');
  return app;
};

test('closing the sheet keeps the chips and the note', async () => {
  await logPee();

  await press('Low', 'radio');
  await press('Dark', 'radio');
  await press('Diarrhea', 'checkbox');
  await fillField('Note', ' Took a while ');
  await press('Close');
  await advanceTimers(1000);

  expect(
    screen.getByRole('button', {
      name: 'Pee, 12:00 PM, Low, Dark, Diarrhea, Took a while',
    }),
  ).toBeVisible();
});

test('a second tap on a chip clears it', async () => {
  await logPee();
  await press('Low', 'radio');
  expect(screen.getByRole('radio', {name: 'Low'})).toBeChecked();

  await press('Low', 'radio');

  expect(screen.getByRole('radio', {name: 'Low'})).not.toBeChecked();
});

test('the second tap of a double tap chooses no chip', async () => {
  await renderApp({cats: [tabby]});

  await userEvent.press(screen.getByRole('button', {name: 'Pee'}));
  await advanceTimers(0);
  await advanceTimers(800);
  await press('Diarrhea', 'checkbox');

  expect(screen.getByRole('checkbox', {name: 'Diarrhea'})).not.toBeChecked();
});

test.each([
  ['Blood', 'checkbox'],
  ['Red', 'radio'],
  ['Black', 'radio'],
])(
  'choosing %s advises a call to the vet on the free tier',
  async (name, role) => {
    await logPee({tier: 'free'});

    await press(name, role);

    expect(
      screen.getByRole('alert', {name: /call your vet today/}),
    ).toBeVisible();
  },
);

test('an attempt advises a call to the vet now', async () => {
  await renderApp({cats: [tabby]});

  await press('Tried, nothing came out');

  expect(screen.getByRole('alert', {name: /call your vet now/})).toBeVisible();
});

test('"Vomit" opens with that condition chosen', async () => {
  await renderApp({cats: [tabby]});

  await press('Vomit');

  expect(screen.getByRole('checkbox', {name: 'Vomit'})).toBeChecked();
});

test('a note reaches storage while the sheet is still open', async () => {
  const {services} = await logPee();

  await fillField('Note', 'Took a while');
  await advanceTimers(1000);

  expect(services.storage.values.get(`entries/${tabby.id}/2027-03`)).toContain(
    'Took a while',
  );
});

test('a note of 280 emoji is accepted', async () => {
  await logPee();

  await fillField('Note', '🐈'.repeat(280));
  await press('Save');

  expect(screen.getByText('🐈'.repeat(280))).toBeVisible();
});

test('a note of 281 characters gets a message and stays in the field', async () => {
  await logPee();

  await fillField('Note', 'a'.repeat(281));
  await press('Save');

  expect(
    screen.getByRole('alert', {name: 'A note holds 280 characters. Remove 1.'}),
  ).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(281));
});

test('closing with an over-long note asks first', async () => {
  await logPee();

  await fillField('Note', 'a'.repeat(281));
  await press('Close');

  expect(
    screen.getByRole('heading', {name: 'Discard what you typed?'}),
  ).toBeVisible();
});

test('a time 5 minutes ahead is accepted', async () => {
  await logPee();

  await pickTime('2027-03-30 12:05');
  await press('Save');

  expect(screen.getByRole('button', {name: 'Pee, 12:05 PM'})).toBeVisible();
});

test('a time 6 minutes ahead gets a message and stays on the button', async () => {
  await logPee();

  await pickTime('2027-03-30 12:06');

  expect(
    screen.getByRole('alert', {name: /That time is in the future/}),
  ).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Time: Today, 12:06 PM'}),
  ).toBeVisible();
});

test('backdating moves the timer', async () => {
  await logPee();

  await pickTime('2027-03-29 22:00');
  await press('Save');

  expect(screen.getByText('14h')).toBeVisible();
});

test('backdating past the free 30 days says that the entry will be hidden', async () => {
  await logPee({tier: 'free'});

  await pickTime('2027-02-28 12:00');

  expect(screen.getByText(/only shown with a subscription/)).toBeVisible();
});

test('the kind can be changed', async () => {
  await logPee();

  await press(/change cat or kind/);
  await press('Poop', 'radio');
  await press('Save');

  expect(screen.getByText('0 pees · 1 poop')).toBeVisible();
});

test('a vomit corrected to a pee no longer counts as a vomit', async () => {
  await renderApp({cats: [tabby]});
  await press('Vomit');

  await press(/change cat or kind/);
  await press('Pee', 'radio');

  expect(screen.getByRole('checkbox', {name: 'Vomit'})).not.toBeChecked();
});

describe('moved to another cat', () => {
  const movePeeToMiso = async () => {
    await logPee({tier: 'paid', cats: [tabby, miso]});
    await press(/change cat or kind/);
    await press('Miso', 'radio');
  };

  test("the visit runs that cat's timer only", async () => {
    await movePeeToMiso();

    await press('Save');

    expect(
      screen.getByRole('radio', {name: 'Tabby, No logs yet'}),
    ).toBeVisible();
    expect(screen.getByRole('radio', {name: /^Miso, 0 hours/})).toBeVisible();
  });

  test('the visit can still be undone', async () => {
    await movePeeToMiso();

    await press('Undo');

    expect(screen.getAllByText('No logs yet')).toHaveLength(2);
  });
});

test.each([
  ['Delete entry', 'No logs yet'],
  ['Cancel', 'Tabby · Pee'],
])('answering "%s" to a deletion shows "%s"', async (answer, expectedText) => {
  await renderApp({cats: [tabby], entries: [buildVisit({catId: tabby.id})]});
  await press('Pee, 8:00 AM');

  await press('Delete');
  await press(answer);

  expect(screen.getByText(expectedText)).toBeVisible();
});
