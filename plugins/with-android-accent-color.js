const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;
const RESOURCE_NAME = 'colorAccent';

function createColorMod(value) {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, {
      name: RESOURCE_NAME,
      value,
    }),
  });
}

function assignThemeAccent(config) {
  return {
    ...config,
    modResults: Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: RESOURCE_NAME,
      value: `@color/${RESOURCE_NAME}`,
    }),
  };
}

/**
 * Replaces AppCompat's teal in the date picker, caret and selection handles.
 * The date picker's own plugin would force a light dialog in dark mode.
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, assignThemeAccent],
  ]);
};
