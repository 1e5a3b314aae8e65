import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {RootNavigator} from './src';
import {StorageGate} from './src/components/storage/StorageGate';
import {ConfirmProvider} from './src/contexts/ConfirmContext';
import {ServicesContext} from './src/contexts/ServicesContext';
import {ToastProvider} from './src/contexts/ToastContext';
import {i18n} from './src/languages/i18n';

export const App = ({store, services}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <StorageGate>
              <ConfirmProvider>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </ConfirmProvider>
            </StorageGate>
          </Provider>
        </ServicesContext>
      </I18nextProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
