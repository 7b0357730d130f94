import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CircleAlert } from "@/lib/theme/icons"
import { countCodePoints } from "@/lib/utils/text"

import { InlineIcon } from "./Icon"
import { Text } from "./Text"
import { useVoiceOverAnnouncement } from "./useVoiceOverAnnouncement"

/** The fraction of `characterLimit` from which the count is shown. */
const COUNT_THRESHOLD = 0.8

type FieldMessageProps = {
  error?: string
  value?: string
  characterLimit?: number
}

/** The line below a field: its error, and its character count when that is near the limit. */
export function FieldMessage({ error, value = "", characterLimit = Infinity }: FieldMessageProps) {
  const { t } = useTranslation()
  const length = countCodePoints(value)
  const hasError = Boolean(error)
  const isCountVisible = length >= characterLimit * COUNT_THRESHOLD
  useVoiceOverAnnouncement(error)

  if (!hasError && !isCountVisible) return null

  return (
    <View className="flex-row items-start justify-end gap-3">
      {hasError && (
        <View
          accessible
          role="alert"
          aria-live="polite"
          className="flex-1 flex-row items-center gap-1.5"
        >
          <InlineIcon icon={CircleAlert} tone="danger" size={15} />
          <Text variant="caption" tone="danger" className="flex-1">
            {error}
          </Text>
        </View>
      )}
      {isCountVisible && (
        <Text variant="caption" tone={length > characterLimit ? "danger" : "muted"}>
          {t("common.characterCount", { length, limit: characterLimit })}
        </Text>
      )}
    </View>
  )
}
