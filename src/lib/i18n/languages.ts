export const LANGUAGES = ["en", "de", "es", "fr"] as const
export const DEFAULT_LANGUAGE = "en"

export type Language = (typeof LANGUAGES)[number]

export function isLanguage(code: string | null | undefined): code is Language {
  return LANGUAGES.some(language => language === code)
}
