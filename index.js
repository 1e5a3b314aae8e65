import {AppRegistry} from 'react-native';
import Config from 'react-native-config';
import {App} from './App';
import {name as appName} from './app.json';
import {t} from './src/languages/i18n';
import {createApiClient} from './src/services/apiClient';
import {createAppState} from './src/services/appState';
import {registerBackgroundTask} from './src/services/backgroundFetch';
import {createBilling} from './src/services/billing/billing';
import {createClipboard} from './src/services/clipboard';
import {createClock} from './src/services/clock';
import {DateTimePicker} from './src/services/dateTimePicker/DateTimePicker';
import {createDocumentPicker} from './src/services/documentPicker';
import {createFileSystem} from './src/services/fileSystem';
import {createImagePicker} from './src/services/imagePicker';
import {createLinks} from './src/services/links';
import {createLocalization} from './src/services/localization';
import {createNetworkStatus} from './src/services/networkStatus';
import {createNotifications} from './src/services/notifications';
import {createShareSheet} from './src/services/shareSheet';
import {createSplashScreen} from './src/services/splashScreen';
import {createStorage} from './src/services/storage';
import {createTokenStorage} from './src/services/tokenStorage';
import {createVibration} from './src/services/vibration';
import {createStore} from './src/store/createStore';
import {handleNotificationEvent} from './src/store/notifications/notificationEvents';
import {syncInBackground} from './src/store/sync/syncThunks';

const clock = createClock();
const tokenStorage = createTokenStorage();
const services = {
  apiClient: createApiClient({baseUrl: Config.API_URL, tokenStorage}),
  appState: createAppState(),
  billing: createBilling({clock}),
  clipboard: createClipboard(),
  clock,
  DateTimePicker,
  documentPicker: createDocumentPicker(),
  fileSystem: createFileSystem(),
  imagePicker: createImagePicker(),
  links: createLinks(),
  localization: createLocalization(),
  networkStatus: createNetworkStatus(),
  notifications: createNotifications({
    channelName: t('notification.channelName'),
  }),
  shareSheet: createShareSheet(),
  splashScreen: createSplashScreen(),
  storage: createStorage(),
  tokenStorage,
  vibration: createVibration(),
};

// There must be only one store: a second would write its own stale copy of a month.
const store = createStore(services);

// The system can start the app for either of these with no screen mounted.
services.notifications.registerBackgroundHandler(event =>
  store.dispatch(handleNotificationEvent(event)),
);
registerBackgroundTask(() => store.dispatch(syncInBackground()));

const Root = () => <App store={store} services={services} />;
AppRegistry.registerComponent(appName, () => Root);
