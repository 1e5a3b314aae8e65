import {createTestEnvironment} from '../../server/support/testEnvironment.mjs';
import {launchChromium, openPhonePage} from './chromium.mjs';
import {startDevProcess} from './devProcess.mjs';

/**
 * Starts the preview and Chromium, with a server environment of their own.
 * `pageErrors` collects the uncaught errors of every phone.
 */
export const startPreview = async () => {
  const cleanups = [];
  const stop = async () => {
    while (cleanups.length > 0) {
      await cleanups.pop()();
    }
  };

  try {
    const browser = await launchChromium();
    cleanups.push(() => browser.close());

    const environment = await createTestEnvironment();
    cleanups.push(environment.stop);

    const devProcess = await startDevProcess(environment.variables);
    cleanups.push(devProcess.stop);
    const [, url] = await devProcess.waitForOutput(/Preview: (\S+)\n/);
    await devProcess.waitForOutput(/Server listening/);

    const pageErrors = [];
    const onError = error => pageErrors.push(error);
    return {
      url,
      pageErrors,
      stop,
      openPhone: options => openPhonePage(browser, url, {...options, onError}),
      readCode: environment.readCode,
    };
  } catch (error) {
    await stop();
    throw error;
  }
};
