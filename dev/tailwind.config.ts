import type { Config } from 'tailwindcss';

import appConfig from '../tailwind.config';

/** The app's configuration plus the class names of the gallery and the browser views. */
const config: Config = {
  ...appConfig,
  // With 'media', NativeWind throws in the dev server's web page. The colors use a media query anyway.
  darkMode: 'class',
  content: { relative: true, files: ['../src/**/*.tsx', './**/*.tsx', '!../src/**/*.test.tsx'] },
};

export default config;
