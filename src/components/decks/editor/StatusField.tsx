import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { SegmentedControl } from "@/components/ui/SegmentedControl"
import type { DeckForm } from "@/lib/decks/useDeckForm"
import { DECK_STATUSES } from "@/lib/records/schemas/deck"

type StatusFieldProps = { form: DeckForm }

export function StatusField({ form: { control } }: StatusFieldProps) {
  const { t } = useTranslation()
  const { value, onChange } = useController({ control, name: "status" }).field

  return (
    <SegmentedControl
      aria-label={t("decks.editor.status")}
      options={DECK_STATUSES.map(status => ({
        value: status,
        label: t(`decks.statuses.${status}`),
      }))}
      value={value}
      onChange={onChange}
    />
  )
}
