import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Text } from "@/components/ui/Text"
import { useReadingQuota } from "@/lib/billing/gates"
import { FREE_READING_LIMIT } from "@/lib/billing/quota"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

export function QuotaBadge() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate } = useDateFormatter()
  const quota = useReadingQuota()

  if (!quota) return null

  const { remainingCount, renewsAt } = quota
  const counts = { remainingCount, limit: FREE_READING_LIMIT }
  const label = renewsAt
    ? t("billing.quota.renewing", { ...counts, date: formatDate(renewsAt, "shortDayMonth") })
    : t("billing.quota.unused", counts)

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t("billing.quota.hint")}
      onPress={() => navigation.navigate("Paywall")}
      className="min-h-11 flex-row items-center justify-center gap-2.5 active:opacity-60"
    >
      <View className="flex-row gap-[3px]">
        {Array.from({ length: FREE_READING_LIMIT }, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              "h-3 w-2 rounded-[2px] border border-accent",
              index < remainingCount && "bg-accent",
            )}
          />
        ))}
      </View>
      <Text variant="caption" tone="muted" className="shrink">
        {label}
      </Text>
    </Pressable>
  )
}
