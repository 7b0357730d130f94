import { useNavigation, useRoute } from "@react-navigation/native"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { useReadingForm } from "@/lib/editor/context"
import { MAX_LABEL_LENGTH } from "@/lib/records/schemas/reading"
import { countCodePoints } from "@/lib/utils/text"
import type { EditorScreenProps } from "@/navigation/routes"

/** The spread chip shows a valid name, so the field appears for one only after "Custom" is chosen. */
export function SpreadNameField() {
  const { t } = useTranslation()
  const { control } = useReadingForm()
  const navigation = useNavigation<EditorScreenProps<"ReadingForm">["navigation"]>()
  const { params } = useRoute<EditorScreenProps<"ReadingForm">["route"]>()
  const [type, name] = useWatch({ control, name: ["type", "customTypeLabel"] })
  const hasValidName = name !== "" && countCodePoints(name) <= MAX_LABEL_LENGTH

  if (type !== "custom" || (hasValidName && !params?.isNamingSpread)) return null

  return (
    <ControlledTextField
      control={control}
      name="customTypeLabel"
      enterKeyHint="done"
      label={t("spreads.name")}
      placeholder={t("spreads.namePlaceholder")}
      characterLimit={MAX_LABEL_LENGTH}
      onFocus={() => navigation.setParams({ isNamingSpread: true })}
    />
  )
}
