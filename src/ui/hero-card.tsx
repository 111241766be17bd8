import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsDarkTheme, usePalette } from './palette';
import { radii, shadows } from './tokens';

/** The one gradient card of a screen. Its content uses the `onHero` colours. */
export function HeroCard({ children }: PropsWithChildren): ReactElement {
  const { heroStart, heroEnd, border } = usePalette();
  const isDark = useIsDarkTheme();
  const edgeStyle = isDark ? { borderWidth: 1, borderColor: border } : { boxShadow: shadows.hero };
  return (
    <View className="gap-3 rounded-hero bg-heroStart p-card" style={edgeStyle}>
      {!isDark && (
        <LinearGradient
          colors={[heroStart, heroEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[StyleSheet.absoluteFill, { borderRadius: radii.hero }]}
        />
      )}
      {children}
    </View>
  );
}
