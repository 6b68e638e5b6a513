import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';

function createColorPlugin(withColors: typeof withAndroidColors, value: string): ConfigPlugin {
  return (config) =>
    withColors(config, (modConfig) => {
      modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
        name: COLOR_NAME,
        value,
      });
      return modConfig;
    });
}

const withAccentStyle: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });

/** Colours Android's alerts, date picker and text selection handles, which are teal by default. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) =>
  withPlugins(config, [
    createColorPlugin(withAndroidColors, light),
    createColorPlugin(withAndroidColorsNight, dark),
    withAccentStyle,
  ]);

export default withAndroidAccentColor;
