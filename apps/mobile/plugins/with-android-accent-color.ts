import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  };
}

/** Sets the theme colour of the date dialog, the text cursor and the selection handles. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  config = withAndroidColors(config, createColorMod(colors.light));
  config = withAndroidColorsNight(config, createColorMod(colors.dark));
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
