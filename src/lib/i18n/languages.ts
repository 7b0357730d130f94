export const LANGUAGES = ["en", "de", "es", "fr"] as const
export const DEFAULT_LANGUAGE = "en"

export type Language = (typeof LANGUAGES)[number]

export function isLanguage(code: string | null | undefined): code is Language {
  return LANGUAGES.some(language => language === code)
}

/** The `setting` "system" resolves to the first supported language in `deviceLocales`. */
export function resolveLanguage(
  setting: Language | "system",
  deviceLocales: { languageCode: string | null }[],
): Language {
  const codes = [setting, ...deviceLocales.map(locale => locale.languageCode)]
  return codes.find(isLanguage) ?? DEFAULT_LANGUAGE
}
