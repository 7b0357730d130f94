const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require("expo/config-plugins")

const COLOR_NAME = "colorAccent"

/** Android draws its date and time dialogs and its selection handles in teal by default. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, mod => assignColor(mod, light))
  config = withAndroidColorsNight(config, mod => assignColor(mod, dark))
  return withAndroidStyles(config, assignThemeAttribute)
}

function assignColor(mod, value) {
  mod.modResults = Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value })
  return mod
}

function assignThemeAttribute(mod) {
  mod.modResults = Styles.assignStylesValue(mod.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  })
  return mod
}
