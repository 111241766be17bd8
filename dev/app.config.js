const path = require('node:path');

const { getConfig } = require('expo/config');

/** The app's configuration plus the web platform. Plugins affect only native builds. */
module.exports = () => {
  const { name, slug, scheme, version, orientation, userInterfaceStyle } = getConfig(
    path.join(__dirname, '..'),
    { skipPlugins: true },
  ).exp;
  return {
    name,
    slug,
    scheme,
    version,
    orientation,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    web: { bundler: 'metro', output: 'single' },
  };
};
