import NativeDateTimePicker from "@react-native-community/datetimepicker"
import { useLocales } from "expo-localization"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ConfirmDialog } from "@/components/ui/ConfirmDialog"
import { useLanguage } from "@/lib/i18n/i18n"
import type { DateTimePickerProps } from "@/lib/services"
import { useColorToken } from "@/lib/theme/colorTokens"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"

import { clampDate } from "./clampDate"

export function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props
  const { t } = useTranslation()
  const language = useLanguage()
  const [deviceLocale] = useLocales()
  const accentColor = useColorToken("accent")
  const [selectedDate, setSelectedDate] = useState(value)

  useEffect(() => dismissKeyboard(), [])

  return (
    <ConfirmDialog
      isOpen
      title={title}
      confirmLabel={t("common.done")}
      onConfirm={() => onConfirm(clampDate(selectedDate, minimumDate, maximumDate))}
      onClose={onCancel}
    >
      <View className="-mx-5 items-center">
        <NativeDateTimePicker
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          value={selectedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          // An explicit locale would override the device's region and its 24-hour setting.
          locale={deviceLocale.languageCode === language ? undefined : language}
          accentColor={accentColor}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </ConfirmDialog>
  )
}
