import sharp from 'sharp';
import {
  createHousehold,
  joinHousehold,
  press,
} from '../__tests__/browser/support/actions.mjs';
import {startPreview} from '../__tests__/browser/support/preview.mjs';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const SETTLE_DURATION_MS = 600;

const captureScreen = async (page, name) => {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await sharp(await page.screenshot())
    .png({palette: true})
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
};

const preview = await startPreview();
try {
  const page = await preview.openPhone({
    tier: 'paid',
    catCount: 4,
    deviceScaleFactor: 2,
  });
  await captureScreen(page, 'home');

  await press(page, 'Pee');
  await press(page, 'Low', 'radio');
  await press(page, 'Red', 'radio');
  await captureScreen(page, 'entry');
  await press(page, 'Undo');
  await page.getByText('Entry removed').click();

  await press(page, 'Calendar', 'tab');
  await captureScreen(page, 'calendar');

  await press(page, 'Export PDF');
  await captureScreen(page, 'report');
  await press(page, 'Back');

  const inviteCode = await createHousehold(preview, page, 'owner@example.com');
  await joinHousehold(
    preview,
    await preview.openPhone(),
    'partner@example.com',
    inviteCode,
  );
  await press(page, 'Sync now');
  await page.getByText('partner@example.com').waitFor();
  await captureScreen(page, 'family');
} finally {
  await preview.stop();
}
