import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { type Palette, palettes } from './tokens';

const PaletteContext = createContext<Palette>(palettes.light);

/** Follows the system theme. Class names follow it through CSS variables. */
export function PaletteProvider({ children }: PropsWithChildren): ReactElement {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useIsDarkTheme(): boolean {
  return usePalette() === palettes.dark;
}
