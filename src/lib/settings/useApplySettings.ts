import { useLocales } from "expo-localization"
import { useLayoutEffect } from "react"
import { Uniwind } from "uniwind"

import { i18n } from "@/lib/i18n/i18n"
import { resolveLanguage } from "@/lib/i18n/languages"

import { useSettingsStore } from "./store"

/** Derives the theme and the language from the settings and the device's locales. */
export function useApplySettings(): void {
  const appearance = useSettingsStore(settings => settings.appearance)
  const languageSetting = useSettingsStore(settings => settings.language)
  const language = resolveLanguage(languageSetting, useLocales())

  useLayoutEffect(() => {
    Uniwind.setTheme(appearance)
  }, [appearance])

  useLayoutEffect(() => {
    void i18n.changeLanguage(language)
  }, [language])
}
