import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Sheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import { addMonths } from "@/lib/journal/calendar/monthGrid"
import { ChevronDown, ChevronLeft, ChevronRight } from "@/lib/theme/icons"
import { useIsStacked } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { capitalizeText } from "@/lib/utils/text"

import { MonthPicker } from "./MonthPicker"

/** In points at font scale 1: the longest month name in display type, and the buttons. */
const MIN_DISPLAY_WIDTH = 350

type MonthHeaderProps = { month: string; onChange: (month: string) => void }

export function MonthHeader({ month, onChange }: MonthHeaderProps) {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const isCompact = useIsStacked(MIN_DISPLAY_WIDTH)
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function selectMonth(nextMonth: string) {
    setIsPickerOpen(false)
    onChange(nextMonth)
  }

  return (
    <View className={mergeClassNames("-mr-3 flex-row items-center", !isCompact && "py-3")}>
      <Pressable
        role="button"
        accessibilityHint={t("calendar.chooseMonth")}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-11 flex-1 flex-row items-center gap-1.5 active:opacity-60"
      >
        <Text
          variant={isCompact ? "title" : "display"}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink"
        >
          {capitalizeText(formatDate(month, "monthYear"))}
        </Text>
        {!isCompact && <Icon icon={ChevronDown} tone="muted" size={18} />}
      </Pressable>
      <IconButton
        icon={ChevronLeft}
        label={t("calendar.previous.month")}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label={t("calendar.next.month")}
        onPress={() => onChange(addMonths(month, 1))}
      />
      <Sheet
        isOpen={isPickerOpen}
        title={t("calendar.chooseMonth")}
        onClose={() => setIsPickerOpen(false)}
      >
        <MonthPicker value={month} onChange={selectMonth} />
      </Sheet>
    </View>
  )
}
