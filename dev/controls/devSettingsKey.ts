/** In its own module because Playwright, which cannot load React Native, also writes this key. */
export const DEV_SETTINGS_KEY = "devSettings"
