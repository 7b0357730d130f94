import type { Control } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { ControlledTextField } from "@/components/ui/ControlledTextField"
import type { ProfileFormValues } from "@/lib/profile/useProfileForm"
import { MAX_PEN_NAME_LENGTH } from "@/lib/records/schemas/profile"

type PenNameFieldProps = {
  control: Control<ProfileFormValues>
  onSubmit?: () => void
}

export function PenNameField({ control, onSubmit }: PenNameFieldProps) {
  const { t } = useTranslation()

  return (
    <ControlledTextField
      control={control}
      name="penName"
      label={t("profile.penName")}
      placeholder={t("profile.penNamePlaceholder")}
      characterLimit={MAX_PEN_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      textContentType="nickname"
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit?.()}
    />
  )
}
