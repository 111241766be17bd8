import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

import { palettes } from '../src/ui/tokens';

const { assignColorValue } = AndroidConfig.Colors;
const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const ACCENT_COLOR_NAME = 'colorAccent';
/** The resource that Expo creates from `android.backgroundColor`, without a night value. */
const BACKGROUND_COLOR_NAME = 'activityBackground';

const withLightColors: ConfigPlugin = (config) =>
  withAndroidColors(config, (modConfig) => {
    const { primary } = palettes.light;
    assignColorValue(modConfig.modResults, { name: ACCENT_COLOR_NAME, value: primary });
    return modConfig;
  });

const withDarkColors: ConfigPlugin = (config) =>
  withAndroidColorsNight(config, (modConfig) => {
    const { primary, background } = palettes.dark;
    assignColorValue(modConfig.modResults, { name: ACCENT_COLOR_NAME, value: primary });
    assignColorValue(modConfig.modResults, { name: BACKGROUND_COLOR_NAME, value: background });
    return modConfig;
  });

/** Sets the dark window background, and the accent of native controls such as the text cursor. */
const withAndroidTheme: ConfigPlugin = (config) =>
  withAndroidStyles(withDarkColors(withLightColors(config)), (modConfig) => {
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'colorAccent',
      value: `@color/${ACCENT_COLOR_NAME}`,
    });
    return modConfig;
  });

export default withAndroidTheme;
