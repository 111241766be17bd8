import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Wedgeline',
  slug: 'wedgeline',
  scheme: 'wedgeline',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router', '@react-native-community/datetimepicker'],
};

export default config;
