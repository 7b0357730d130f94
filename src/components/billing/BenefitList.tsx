import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { InlineIcon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import {
  BookOpen,
  CalendarDays,
  InfinityIcon,
  SlidersHorizontal,
  Sparkles,
} from "@/lib/theme/icons"

const BENEFITS = [
  { name: "unlimited", icon: InfinityIcon },
  { name: "history", icon: BookOpen },
  { name: "calendar", icon: CalendarDays },
  { name: "statistics", icon: Sparkles },
  { name: "advancedSearch", icon: SlidersHorizontal },
] as const

export function BenefitList() {
  const { t } = useTranslation()

  return (
    <View className="gap-2.5">
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <InlineIcon icon={icon} tone="accent" />
          <Text className="flex-1">{t(`billing.paywall.benefits.${name}`)}</Text>
        </View>
      ))}
    </View>
  )
}
