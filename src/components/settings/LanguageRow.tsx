import { useLocales } from "expo-localization"
import { useTranslation } from "react-i18next"

import { showSaveError } from "@/components/ui/showToast"
import { LANGUAGES, resolveLanguage, type Language } from "@/lib/i18n/languages"
import { useUpdateProfile } from "@/lib/profile/queries"
import { useSettingsStore, useUpdateSettings } from "@/lib/settings/store"
import { Languages } from "@/lib/theme/icons"

import { SelectRow } from "./SelectRow"

// Not translated, so that a user can find their language from any other.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  es: "Español",
  fr: "Français",
}

export function LanguageRow() {
  const { t } = useTranslation()
  const selectedLanguage = useSettingsStore(settings => settings.language)
  const { mutate: updateSettings } = useUpdateSettings()
  const { mutate: updateProfile } = useUpdateProfile()
  const deviceLocales = useLocales()

  // Only a selection writes the profile. An effect on the active language would make two devices
  // of one account overwrite each other's locale.
  function selectLanguage(language: Language | "system") {
    const locale = resolveLanguage(language, deviceLocales)
    const saveLocale = () => updateProfile({ locale }, { onError: showSaveError })
    updateSettings({ language }, { onSuccess: saveLocale, onError: showSaveError })
  }

  return (
    <SelectRow
      icon={Languages}
      label={t("settings.language")}
      options={[
        { value: "system", label: t("settings.systemLanguage") },
        ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={selectedLanguage}
      onChange={selectLanguage}
    />
  )
}
