import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { usePreferences } from '@/state/hooks';
import { useIsDarkTheme, usePalette } from '@/ui/palette';

const PROTECTED_ROUTES = [
  'patient',
  'calculator',
  'report',
  'load-patient',
  'thresholds',
  'threshold-set',
  'time-sync',
  'formulas',
];

/** Only Home is reachable until the disclaimer is accepted. */
export function RootStack(): ReactElement {
  const isDisclaimerAccepted = usePreferences(({ settings }) => settings.disclaimerAccepted);
  const { background } = usePalette();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background } };
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={isDisclaimerAccepted}>
          {PROTECTED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
