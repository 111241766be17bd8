import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { palettes, radii, sizes } from './src/ui/tokens';

function mapEntries<Value>(
  source: Record<string, Value>,
  mapEntry: (name: string, value: Value) => [string, string],
): Record<string, string> {
  return Object.fromEntries(Object.entries(source).map(([name, value]) => mapEntry(name, value)));
}

function createPixelScale(scale: Record<string, number>): Record<string, string> {
  return mapEntries(scale, (name, pixelCount) => [name, `${pixelCount}px`]);
}

function createColorVariables(palette: Record<string, string>): Record<string, string> {
  return mapEntries(palette, (name, color) => [`--${name}`, color]);
}

const config: Config = {
  // NativeWind compiles one stylesheet for the app and for dev/, from the working directory.
  content: { relative: true, files: ['./src/**/*.tsx', './dev/**/*.tsx', '!./**/*.test.tsx'] },
  // With 'media', NativeWind throws in the dev server's web page. The colors still follow the system.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(palettes.light, (name) => [name, `var(--${name})`]),
    },
    extend: {
      borderRadius: createPixelScale(radii),
      spacing: createPixelScale(sizes),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(palettes.dark) },
      }),
    ),
  ],
};

export default config;
