import {screen} from '@testing-library/react-native';
import {buildCat, buildVisit} from '../support/buildRecords';
import {createPhone} from '../support/phone';
import {launchApp, press, renderApp} from '../support/renderApp';

const cat = buildCat();
const storedData = {
  cats: [cat],
  entries: [buildVisit({catId: cat.id, at: '2027-03-30T08:00:00Z'})],
};

test('a failed read shows a retry screen that opens the logs', async () => {
  const services = await createPhone(storedData);
  jest
    .spyOn(services.storage, 'getMany')
    .mockRejectedValueOnce(new Error('I/O error'));
  await launchApp(services);
  expect(
    screen.getByRole('heading', {name: 'Your logs could not be opened'}),
  ).toBeVisible();

  await press('Try again');

  expect(screen.getByText('4h')).toBeVisible();
});

test('Home reports an unreadable month', async () => {
  const services = await createPhone(storedData);
  services.storage.values.set(`entries/${cat.id}/2026-05`, '[{');

  await launchApp(services);

  expect(
    screen.getByRole('heading', {name: 'A month of logs could not be read'}),
  ).toBeVisible();
});

describe('when a write fails', () => {
  const logPeeOnFullDisk = async () => {
    const app = await renderApp(storedData);
    jest
      .spyOn(app.services.storage, 'setMany')
      .mockRejectedValue(new Error('disk full'));
    await press('Pee');
    return app;
  };

  test('a toast says so above the sheet', async () => {
    await logPeeOnFullDisk();

    expect(
      screen.getByText('Not saved yet. Your phone may be full.'),
    ).toBeVisible();
  });

  test('"Try again" on Home saves the visit', async () => {
    const {services, restartApp} = await logPeeOnFullDisk();
    await press('Save');

    services.storage.setMany.mockRestore();
    await press('Try again');
    await restartApp();

    expect(screen.getByText('0h')).toBeVisible();
  });
});
