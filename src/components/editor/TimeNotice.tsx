import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { FieldMessage } from "@/components/ui/FieldMessage"
import { Notice } from "@/components/ui/Notice"
import { useIsPremium } from "@/lib/billing/store"
import { useReadingForm } from "@/lib/editor/context"
import { translateIssue } from "@/lib/i18n/translateIssue"
import { getFreeWindowStart } from "@/lib/records/visibility"
import { Moon } from "@/lib/theme/icons"
import { useNow } from "@/lib/time/useClockValue"

export function TimeNotice() {
  const { t } = useTranslation()
  const form = useReadingForm()
  const { field, fieldState } = useController({ control: form.control, name: "time" })
  const isPremium = useIsPremium()
  const now = useNow()
  const isDormant = !isPremium && new Date(field.value.occurredAt) < getFreeWindowStart(now)

  if (fieldState.error) return <FieldMessage error={translateIssue(t, fieldState.error)} />
  return isDormant ? <Notice icon={Moon} body={t("editor.dormantNotice")} /> : null
}
