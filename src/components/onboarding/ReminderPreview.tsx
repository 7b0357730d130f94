import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { ReminderTimePicker } from "@/components/reminders/ReminderTimePicker"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { InlineIcon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import type { Pace } from "@/lib/records/schemas/profile"
import { parseReminderTime } from "@/lib/reminders/schedule"
import { Pencil } from "@/lib/theme/icons"
import { useIsShortScreen } from "@/lib/theme/layout"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

import { NotificationPreview } from "./NotificationPreview"
import { TimeOfDayCard } from "./TimeOfDayCard"

type ReminderPreviewProps = {
  pace: Pace
  /** "HH:mm". */
  time: string
  isPermissionDenied: boolean
  onChangeTime: (time: string) => void
}

/** The reminder as a lock screen would show it. Its clock opens the time picker. */
export function ReminderPreview({
  pace,
  time,
  isPermissionDenied,
  onChangeTime,
}: ReminderPreviewProps) {
  const { t } = useTranslation()
  const { formatTime } = useDateFormatter()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  // On a short screen, the card and the notification would push the presets out of the viewport.
  const isShortScreen = useIsShortScreen()
  const timeOfDay = parseReminderTime(time)

  return (
    <HeroPanel className="grow gap-2 p-3.5">
      <Pressable
        role="button"
        onPress={() => setIsPickerOpen(true)}
        className="grow items-center justify-center py-2 active:opacity-70"
      >
        {!isShortScreen && (
          <View className="pb-4">
            <TimeOfDayCard time={timeOfDay} />
          </View>
        )}
        <Text variant="label" tone="onHeroMuted" className="text-center">
          {t(`profile.paceDays.${pace}`)}
        </Text>
        <Text
          variant="display"
          tone="onHero"
          allowFontScaling={false}
          className="text-[44px] leading-[60px]"
        >
          {formatTime(timeOfDay)}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <InlineIcon icon={Pencil} tone="gold" size={15} />
          <Text variant="labelStrong" tone="gold" className="shrink">
            {t("onboarding.ReminderTime.change")}
          </Text>
        </View>
      </Pressable>
      {!isShortScreen && !isPermissionDenied && <NotificationPreview />}
      <ReminderTimePicker
        isOpen={isPickerOpen}
        value={time}
        onChange={onChangeTime}
        onClose={() => setIsPickerOpen(false)}
      />
    </HeroPanel>
  )
}
