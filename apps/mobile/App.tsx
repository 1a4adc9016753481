import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from './src/navigation/AppShell';
import { keepDrafts } from './src/screens/capture/keepDrafts';
import { connectServices } from './src/services/connectServices';
import { createPersistOptions } from './src/services/queryCache';
import type { Services } from './src/services/services';
import { ServicesContext } from './src/services/useServices';

const watchForeground = (onChange: (isActive: boolean) => void) => {
  const listener = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => listener.remove();
};

export const createApp = (handed: Services) => {
  const services = connectServices(handed);
  const persistOptions = createPersistOptions();

  void preventAutoHideAsync();
  services.session.restore();
  void keepDrafts(services);
  services.sharing.forgetFiles();
  onlineManager.setEventListener(services.watchConnection);
  focusManager.setEventListener(watchForeground);

  // The stored cache can lag behind the last changes made before the app was ended.
  const markCacheStale = () => services.queryClient.invalidateQueries();

  const App = ({ children }: PropsWithChildren) => (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <PersistQueryClientProvider
            client={services.queryClient}
            persistOptions={persistOptions}
            onSuccess={markCacheStale}
          >
            <AppShell />
            {children}
          </PersistQueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
  return App;
};
