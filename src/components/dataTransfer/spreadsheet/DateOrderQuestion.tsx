import CalendarDays from "lucide-react-native/icons/calendar-days"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { EmptyState } from "@/components/ui/EmptyState"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import type { AmbiguousDate } from "@/lib/dataTransfer/spreadsheet/dates/types"
import type { DateOrder } from "@/lib/dataTransfer/spreadsheet/format/types"
import { useIsShortScreen } from "@/lib/theme/layout"

import { ImportHeader } from "./ImportHeader"
import { useDateOrderOptions } from "./useDateOrderOptions"

type DateOrderQuestionProps = { date: AmbiguousDate; onChange: (dateOrder: DateOrder) => void }

export function DateOrderQuestion({ date, onChange }: DateOrderQuestionProps) {
  const { t } = useTranslation()
  const options = useDateOrderOptions(date)
  const isShortScreen = useIsShortScreen()
  return (
    <ScrollScreen header={<ImportHeader />}>
      <EmptyState
        icon={isShortScreen ? undefined : CalendarDays}
        title={t("importing.dateOrder.question", { date: date.text })}
        body={t("importing.dateOrder.body")}
      >
        <View className="gap-2">
          {options.map(option => (
            <Surface
              key={option.value}
              onPress={() => onChange(option.value)}
              className="items-center py-3"
            >
              <Text variant="heading" className="text-center">
                {option.label}
              </Text>
              <Text variant="bodySmall" tone="muted" className="text-center">
                {option.description}
              </Text>
            </Surface>
          ))}
        </View>
      </EmptyState>
    </ScrollScreen>
  )
}
