import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { mergeThemes } from "@/lib/decks/form"
import type { DeckForm } from "@/lib/decks/useDeckForm"
import { MAX_THEME_COUNT, MAX_THEME_LENGTH } from "@/lib/records/schemas/deck"
import { Plus, X } from "@/lib/theme/icons"

import { FieldGroup } from "./FieldGroup"

const LIMITS = { maxCount: MAX_THEME_COUNT, maxLength: MAX_THEME_LENGTH }

type ThemesFieldProps = { form: DeckForm }

export function ThemesField({ form: { control, getValues, setValue, trigger } }: ThemesFieldProps) {
  const { t } = useTranslation()
  const [themes, themeInput] = useWatch({ control, name: ["themes", "themeInput"] })
  const hasInput = themeInput.trim() !== ""

  async function addThemes() {
    const isValid = await trigger("themeInput")
    if (!isValid) return
    setValue("themes", mergeThemes(getValues()))
    setValue("themeInput", "")
  }

  function removeTheme(removedTheme: string) {
    const remainingThemes = themes.filter(theme => theme !== removedTheme)
    setValue("themes", remainingThemes)
    void trigger("themeInput")
  }

  return (
    <FieldGroup hint={t("decks.editor.themeLimits", LIMITS)}>
      <ControlledTextField
        control={control}
        name="themeInput"
        label={t("decks.editor.themes")}
        placeholder={t("decks.editor.themePlaceholder")}
        autoCapitalize="none"
        submitBehavior="submit"
        onSubmitEditing={addThemes}
      />
      {(themes.length > 0 || hasInput) && (
        <View className="flex-row flex-wrap gap-x-2">
          {hasInput && (
            <Chip icon={Plus} label={t("decks.editor.addTheme")} isSelected onPress={addThemes} />
          )}
          {themes.map((theme, index) => (
            <Chip
              key={index}
              label={theme}
              trailingIcon={X}
              aria-label={t("decks.editor.removeTheme", { theme })}
              onPress={() => removeTheme(theme)}
            />
          ))}
        </View>
      )}
    </FieldGroup>
  )
}
