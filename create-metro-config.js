const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration for the Expo project in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // Evaluates each module on first use instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/ui/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
