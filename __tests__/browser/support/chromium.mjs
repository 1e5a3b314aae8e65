import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
// The first page waits for Metro to build the whole bundle.
const LOAD_TIMEOUT_MS = 300_000;

const findChromium = () => {
  const {CHROMIUM_PATH, PATH} = process.env;
  const executablePath =
    CHROMIUM_PATH ??
    PATH.split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
};

export const launchChromium = () =>
  chromium.launch({executablePath: findChromium()});

/**
 * Opens the preview at `url` as a fresh install, and returns its Playwright
 * page. `catCount` loads that many sample cats. `onError` receives each
 * uncaught error of the page. Other options go to `browser.newContext`.
 */
export const openPhonePage = async (browser, url, options) => {
  const {
    width = 390,
    height = 844,
    catCount,
    tier,
    onError,
    ...contextOptions
  } = options;
  const context = await browser.newContext({
    viewport: {width, height},
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  const page = await context.newPage();
  page.on('pageerror', onError);
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/index\.bundle/, {timeout: LOAD_TIMEOUT_MS}),
    page.goto(url, {timeout: LOAD_TIMEOUT_MS}),
  ]);
  if (!bundleResponse.ok()) {
    const {message} = await (await fetch(bundleResponse.url())).json();
    throw new Error(`Metro could not build the preview: ${message}`);
  }
  await page.waitForFunction(() => window.phone ?? window.frames[0]?.phone);
  if (tier) {
    await page.evaluate(fields => window.phone.setEntitlement(fields), {tier});
  }
  if (catCount) {
    await page.evaluate(fields => window.phone.loadSampleHousehold(fields), {
      catCount,
    });
  }
  return page;
};
