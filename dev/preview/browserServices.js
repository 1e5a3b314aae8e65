import {createLinks} from '../../src/services/links.js';
import {createLocalization} from '../../src/services/localization.js';
import {createStorage} from '../../src/services/storage.js';
import {createDevApiClient} from '../devApiClient.js';
import {FakeDateTimePicker} from '../fakes/FakeDateTimePicker.js';
import {createFakeBilling} from '../fakes/fakeBilling.js';
import {createFakeNotifications} from '../fakes/fakeNotifications.js';
import {createFakeServices} from '../fakes/fakeServices.js';
import {openFileServices} from './browserFiles.js';
import {phoneId, readSetting, serverUrl, writeSetting} from './settings.js';

const clock = {
  getNow: () => Date.now() + (readSetting('clockOffsetMs') ?? 0),
  // Subtracting, unlike negating, gives 0 and not -0 in UTC.
  getUtcOffsetMinutes: at => 0 - new Date(at).getTimezoneOffset(),
};

const tokenStorage = {
  readTokens: async () => readSetting('tokens'),
  writeTokens: async tokens => writeSetting('tokens', tokens),
  clearTokens: async () => writeSetting('tokens', null),
};

const createBilling = () => {
  const billing = createFakeBilling(clock, {
    onChange: entitlement => writeSetting('entitlement', entitlement),
  });
  billing.setEntitlement(readSetting('entitlement') ?? {tier: 'free'});
  return billing;
};

/** The fakes, with a browser version wherever a browser can do the real thing. */
export const openBrowserServices = async () => {
  const fakes = createFakeServices();
  const {networkStatus} = fakes;
  const notifications = createFakeNotifications(clock);
  notifications.setPermission(readSetting('permission') ?? 'granted');
  return {
    ...fakes,
    ...(await openFileServices()),
    apiClient: createDevApiClient({
      baseUrl: serverUrl,
      tokenStorage,
      networkStatus,
    }),
    billing: createBilling(),
    clipboard: {copyText: text => navigator.clipboard.writeText(text)},
    clock,
    DateTimePicker: FakeDateTimePicker,
    links: createLinks(),
    localization: createLocalization(),
    notifications,
    storage: createStorage(`pawtally-${phoneId}`),
    tokenStorage,
  };
};
