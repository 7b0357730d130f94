import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MoonCaption } from "@/components/time/MoonCaption"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { useProfile } from "@/lib/profile/store"
import { Settings } from "@/lib/theme/icons"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { getMoonPhase } from "@/lib/time/moonPhase"
import { useClockValue } from "@/lib/time/useClockValue"
import { useCurrentDate } from "@/lib/time/useCurrentDate"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { countCodePoints } from "@/lib/utils/text"

import { getDayPeriod } from "./dayPeriod"

/** A longer pen name is set in smaller type, so that it wraps between words. */
const MAX_LARGE_NAME_LENGTH = 14

type HomeHeaderProps = { isJournalEmpty: boolean }

export function HomeHeader({ isJournalEmpty }: HomeHeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { penName } = useProfile()
  const { formatDate } = useDateFormatter()
  const currentDate = useCurrentDate()
  const dayPeriod = useClockValue(getDayPeriod)
  const greetingKey = isJournalEmpty ? "welcome" : dayPeriod
  const sizeClassName =
    countCodePoints(penName) > MAX_LARGE_NAME_LENGTH
      ? "text-[21px] leading-[27px]"
      : "text-[26px] leading-[33px]"

  return (
    <View className="pt-3">
      <MoonCaption
        phase={getMoonPhase(currentDate)}
        dateLabel={formatDate(currentDate, "weekdayDayMonth")}
      />
      <View className="flex-row items-center gap-2">
        <Text
          variant="title"
          isHeading
          className={mergeClassNames("min-w-0 flex-1 py-1", sizeClassName)}
        >
          {t(`home.greetings.${greetingKey}`, { penName })}
        </Text>
        <IconButton
          icon={Settings}
          variant="filled"
          label={t("home.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
    </View>
  )
}
