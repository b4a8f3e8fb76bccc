import {memoize} from 'es-toolkit';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ConfirmationProvider} from './src/components/ConfirmDialog';
import {ToastHost} from './src/components/toasts';
import {type Services, ServicesContext} from './src/context/services';
import {SessionGate} from './src/navigation/SessionGate';
import {CrashScreen} from './src/screens/Launch/CrashScreen';
import {createStore} from './src/store/createStore';

// Android can remount the root within one runtime, and two stores would overwrite each other's storage.
const getStore = memoize(createStore);

export function App({services}: {services: Services}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <ServicesContext value={services}>
          <Provider store={getStore(services)}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <ConfirmationProvider>
                <SessionGate />
              </ConfirmationProvider>
            </ErrorBoundary>
          </Provider>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
