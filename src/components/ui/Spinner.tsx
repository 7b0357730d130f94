import { useTranslation } from "react-i18next"
import { ActivityIndicator } from "react-native"

import { useColorToken } from "@/lib/theme/colorTokens"
import { TONES, type Tone } from "@/lib/theme/tones"

type SpinnerProps = {
  label?: string
  tone?: Tone
  size?: "small" | "large"
}

export function Spinner({ label, tone = "accent", size = "small" }: SpinnerProps) {
  const { t } = useTranslation()
  const color = useColorToken(TONES[tone].token)

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label ?? t("common.loading")}
      color={color}
      size={size}
    />
  )
}
