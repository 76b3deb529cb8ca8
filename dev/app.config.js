const { expo } = require('../app.json');

// Asset and plugin paths resolve against this directory, so only the settings
// that affect the JavaScript bundle are inherited.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  plugins: expo.plugins.filter(([name]) => name === 'expo-router'),
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
};
