import { useTranslation } from "react-i18next"

import { showSaveError } from "@/components/ui/showToast"
import { APPEARANCES, useSettingsStore, useUpdateSettings } from "@/lib/settings/store"
import { Moon, Smartphone, Sun, SunMoon } from "@/lib/theme/icons"

import { SelectRow } from "./SelectRow"

const APPEARANCE_ICONS = { system: Smartphone, light: Sun, dark: Moon }

export function AppearanceRow() {
  const { t } = useTranslation()
  const selectedAppearance = useSettingsStore(settings => settings.appearance)
  const { mutate: updateSettings } = useUpdateSettings()

  return (
    <SelectRow
      icon={SunMoon}
      label={t("settings.appearance")}
      options={APPEARANCES.map(value => ({
        value,
        label: t(`settings.appearances.${value}`),
        icon: APPEARANCE_ICONS[value],
      }))}
      value={selectedAppearance}
      onChange={appearance => updateSettings({ appearance }, { onError: showSaveError })}
    />
  )
}
