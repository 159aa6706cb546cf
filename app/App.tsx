import {Figtree_400Regular} from '@expo-google-fonts/figtree/400Regular';
import {Figtree_600SemiBold} from '@expo-google-fonts/figtree/600SemiBold';
import {Figtree_700Bold} from '@expo-google-fonts/figtree/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {QueryClientProvider} from '@tanstack/react-query';
import {loadAsync as loadFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {OverlayHost} from './src/components/ui';
import {RootNavigator} from './src/navigation/RootNavigator';
import {type AppServices, ServicesContext} from './src/services/appServices';
import {startConnectionMonitor} from './src/services/connectionMonitor';
import {OfflineProvider} from './src/services/OfflineProvider';
import {queryClient, queryPersister} from './src/services/queryClient';
import {restoreSession} from './src/services/session';
import {ThemeProvider} from './src/utils/theme';

void SplashScreen.preventAutoHideAsync();

export function App({services}: {services: AppServices}) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => startConnectionMonitor(services.apiUrl), [services]);

  useEffect(() => {
    // allSettled: a font that fails to load must not keep the till from starting.
    void Promise.allSettled([
      restoreSession(services),
      loadFonts({Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold}),
      MaterialIcons.loadFont(),
    ]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
      return queryPersister.persisterGc();
    });
  }, [services]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style="light" />
              <OfflineProvider>
                <RootNavigator />
              </OfflineProvider>
              <OverlayHost isRoot />
            </QueryClientProvider>
          </ServicesContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
