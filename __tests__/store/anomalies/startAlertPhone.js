import {selectBannerAlerts} from '../../../src/store/anomalies/alertSelectors';
import {
  anomalyDismissed,
  selectCatAnomalies,
} from '../../../src/store/anomalies/anomaliesSlice';
import {addEntry} from '../../../src/store/entries/entryThunks';
import {buildCat, buildVisit} from '../../support/buildRecords';
import {createPhone, flushPromises, startStore} from '../../support/phone';

export const tabby = buildCat({name: 'Tabby'});

// Neither is a pee, so no_pee stays out of the tests that use them.
export const BLOOD = {kind: 'poop', conditions: ['blood']};
export const VOMIT = {kind: 'symptom', conditions: ['vomit']};

export const buildTabbyVisit = (at, fields) =>
  buildVisit({catId: tabby.id, at, ...fields});

const addAlertHelpers = phone => ({
  ...phone,
  getAnomalies: () => phone.select(selectCatAnomalies, tabby.id),
  getBannerTypes: () =>
    phone.select(selectBannerAlerts).map(({finding}) => finding.type),
  logEntry: fields => phone.dispatch(addEntry({catId: tabby.id, ...fields})),
  dismissBanner: () => {
    const [{cat, finding}] = phone.select(selectBannerAlerts);
    return phone.dispatch(anomalyDismissed({catId: cat.id, ...finding}));
  },
  resumeAt: time => {
    phone.services.appState.setForeground(false);
    phone.services.clock.setNow(time);
    phone.services.appState.setForeground(true);
    return flushPromises();
  },
  restartAt: async time => {
    phone.services.clock.setNow(time);
    return addAlertHelpers(await phone.restart());
  },
});

/** Starts a phone with Tabby, on the paid tier until 2030 unless `tier` is given. */
export const startAlertPhone = async ({tier = 'paid', ...options} = {}) => {
  const services = await createPhone({cats: [tabby], ...options});
  services.billing.setEntitlement({
    tier,
    ...(tier === 'paid' && {renewsAt: Date.parse('2030-01-01T00:00:00Z')}),
  });
  return addAlertHelpers(await startStore(services));
};
