import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import boldFont from './assets/fonts/Pretendard-Bold.otf';
import regularFont from './assets/fonts/Pretendard-Regular.otf';
import IconSet from './assets/icons/index.js';
import Toast from './components/Toast.js';
import { AccountDataContext, useOpenAccountData } from './hooks/useAccountData.js';
import { ServicesContext } from './hooks/useServices.js';
import { usePediaQuery } from './hooks/useVisits.js';
import RootNavigator from './navigation/RootNavigator.js';
import { deleteUnusedPhotos } from './services/accountData.js';
import { createApi } from './services/api.js';
import { watchConnection } from './services/connection.js';
import { startLanguage } from './services/language.js';
import { silentNotifier } from './services/notifier.js';
import { createSession } from './services/session.js';
import { fonts } from './theme.js';
import { PartsContext } from './utils/parts.js';

const FONT_FILES = { [fonts.regular]: regularFont, [fonts.bold]: boldFont, ...IconSet.font };

/**
 * Makes the root component from the parts that an entry point chose: `apiUrl`, everything that device/index.js
 * exports, and optionally an `AdSlot` and a `notifier`.
 */
export function createApp(chosenParts) {
  const parts = { notifier: silentNotifier, ...chosenParts };
  const session = createSession(parts.secureStore);
  const services = { session, ...createApi({ apiUrl: parts.apiUrl, session }) };

  SplashScreen.preventAutoHideAsync();
  watchConnection(parts.apiUrl);
  // A font or a stored session that cannot be read must not hold the app on its splash screen.
  const launch = Promise.allSettled([
    loadAsync(FONT_FILES),
    startLanguage(),
    session.persist.rehydrate(),
    deleteUnusedPhotos({ storage: AsyncStorage, photoFiles: parts.photoFiles }),
  ]);

  return function App() {
    const [launched, setLaunched] = useState(false);

    useEffect(() => {
      launch.then(() => setLaunched(true));
    }, []);

    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PartsContext value={parts}>
            <ServicesContext value={services}>{launched && <Account />}</ServicesContext>
          </PartsContext>
          <StatusBar style="dark" />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

/** The screens, with the signed-in account's stored data. */
function Account() {
  const accountData = useOpenAccountData();
  if (!accountData) return null;

  return (
    <AccountDataContext value={accountData}>
      <QueryClientProvider client={accountData.queryClient}>
        <RootNavigator signedIn={accountData.userId !== null} onReady={SplashScreen.hide} />
        {accountData.userId !== null && <PediaSync />}
        <Toast />
      </QueryClientProvider>
    </AccountDataContext>
  );
}

/** Keeps the stored Pedia current, so that it is readable offline even if its tab was never opened. */
function PediaSync() {
  usePediaQuery();
  return null;
}
