// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import "@formatjs/intl-pluralrules/polyfill-force.js"
import "@formatjs/intl-pluralrules/locale-data/de.js"
import "@formatjs/intl-pluralrules/locale-data/en.js"
import "@formatjs/intl-pluralrules/locale-data/es.js"
import "@formatjs/intl-pluralrules/locale-data/fr.js"

import { createInstance } from "i18next"
import { initReactI18next, useTranslation } from "react-i18next"

import { DEFAULT_LANGUAGE, isLanguage, type Language } from "./languages"
import { de } from "./locales/de"
import { en, type Translations } from "./locales/en"
import { es } from "./locales/es"
import { fr } from "./locales/fr"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Translations }
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: {
    en: { translation: en },
    de: { translation: de },
    es: { translation: es },
    fr: { translation: fr },
  },
  initAsync: false,
  // React renders strings as text. Code that builds HTML escapes the translated string itself.
  interpolation: { escapeValue: false },
})

export function useLanguage(): Language {
  const { i18n } = useTranslation()
  return isLanguage(i18n.language) ? i18n.language : DEFAULT_LANGUAGE
}
