import {screen} from '@testing-library/react-native';
import {selectEntries} from '../../src/store/entries/entrySelectors';
import {buildCat, buildWeight} from '../support/buildRecords';
import {fillField, pickTime, press, renderApp} from '../support/renderApp';

const cat = buildCat();

const logWeight = async (text, region) => {
  const app = await renderApp({cats: [cat], region});
  await press('Weight');
  await fillField('Weight', text);
  await press('Save');
  return app;
};

test.each(['4.2', '4,2', ' 4.2 kg'])(
  '%j is logged as 4.2 kg on the free tier',
  async text => {
    await logWeight(text);

    expect(
      screen.getByRole('button', {name: 'Weight, 12:00 PM, 4.2 kg'}),
    ).toBeVisible();
  },
);

test('a weight typed in pounds is stored in grams', async () => {
  const {store} = await logWeight('10', {weightUnit: 'lb'});

  expect(selectEntries(store.getState(), cat.id)).toMatchObject([
    {grams: 4536},
  ]);
});

test.each([
  ['42', 'Enter a weight between 0.05 kg and 25 kg.'],
  ['heavy', 'Enter the weight as a number, such as 4.2 kg.'],
])('%j gets a message and stays in the field', async (text, message) => {
  await logWeight(text);

  expect(screen.getByRole('alert', {name: message})).toBeVisible();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue(text);
});

test('a weight does not start the timer', async () => {
  await logWeight('4.2');

  expect(screen.getByText('No logs yet')).toBeVisible();
});

test('editing only the time keeps the exact grams', async () => {
  const {store} = await renderApp({
    cats: [cat],
    entries: [buildWeight({catId: cat.id, grams: 4196})],
  });
  await press(/^Weight, 8:00 AM/);

  await pickTime('2027-03-30 07:00');
  await press('Save');

  expect(selectEntries(store.getState(), cat.id)).toMatchObject([
    {grams: 4196, at: Date.parse('2027-03-30T07:00:00Z')},
  ]);
});
