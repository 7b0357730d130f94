import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { Moon, Sun, Sunrise } from "@/lib/theme/icons"
import { useIsStacked } from "@/lib/theme/layout"

const MIN_WIDTH_WITH_ICONS = 330

const PRESETS = [
  { name: "morning", time: "08:00", icon: Sunrise },
  { name: "midday", time: "12:30", icon: Sun },
  { name: "evening", time: "21:00", icon: Moon },
] as const

type ReminderTimePresetsProps = {
  value: string
  onChange: (reminderTime: string) => void
}

export function ReminderTimePresets({ value, onChange }: ReminderTimePresetsProps) {
  const { t } = useTranslation()
  const hasIcons = !useIsStacked(MIN_WIDTH_WITH_ICONS)

  return (
    <View
      role="radiogroup"
      aria-label={t("reminders.timeTitle")}
      className="flex-row flex-wrap justify-center gap-x-2"
    >
      {PRESETS.map(({ name, time, icon }) => (
        <Chip
          key={name}
          role="radio"
          icon={hasIcons ? icon : undefined}
          label={t(`onboarding.ReminderTime.presets.${name}`)}
          isSelected={time === value}
          onPress={() => onChange(time)}
        />
      ))}
    </View>
  )
}
