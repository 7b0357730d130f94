import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { useEffect, useEffectEvent } from "react"

import type { DateTimePickerProps } from "@/lib/services"

import { clampDate } from "./clampDate"

/** Android has no combined dialog, so "datetime" asks for the date and then for the time. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const openFirstDialog = useEffectEvent(() =>
    openDialog(props.mode === "time" ? "time" : "date", props),
  )

  useEffect(() => {
    openFirstDialog()
    return () => {
      void DateTimePickerAndroid.dismiss("date")
      void DateTimePickerAndroid.dismiss("time")
    }
  }, [])

  return null
}

function openDialog(dialogMode: "date" | "time", props: DateTimePickerProps): void {
  const { mode, value, minimumDate, maximumDate, onConfirm, onCancel } = props
  DateTimePickerAndroid.open({
    mode: dialogMode,
    value,
    minimumDate,
    maximumDate,
    onDismiss: onCancel,
    onError: () => onCancel(),
    onValueChange: (_event, date) => {
      if (mode === "datetime" && dialogMode === "date") {
        openDialog("time", { ...props, value: date })
      } else {
        // The time dialog ignores minimumDate and maximumDate.
        onConfirm(clampDate(date, minimumDate, maximumDate))
      }
    },
  })
}
