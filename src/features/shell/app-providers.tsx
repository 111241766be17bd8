import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/services/types';
import { createAppState, restoreAppState, startAppState } from '@/state/app-state';
import { AppStateContext } from '@/state/hooks';
import { PaletteProvider } from '@/ui/palette';
import { SheetProvider } from '@/ui/sheets';
import { ToastHost } from '@/ui/toast';
import { useAppFonts } from '@/ui/use-app-fonts';

import { OlderCaseGuard } from './older-case-guard';

/** Holds the app's state above the router, and renders nothing until fonts and state are ready. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement | null {
  const [appState] = useState(() => createAppState(services));
  const [isRestored, setIsRestored] = useState(false);
  const isReady = useAppFonts() && isRestored;

  useEffect(() => {
    void restoreAppState(appState).then(() => setIsRestored(true));
    return startAppState(appState);
  }, [appState]);

  if (!isReady) return null;
  return (
    <AppStateContext value={appState}>
      <GestureHandlerRootView onLayout={services.hideSplashScreen}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaletteProvider>
            <StatusBar style="auto" />
            <SheetProvider>
              {children}
              <OlderCaseGuard />
            </SheetProvider>
            <ToastHost />
          </PaletteProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppStateContext>
  );
}
