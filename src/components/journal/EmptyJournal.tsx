import { useTranslation } from "react-i18next"

import { ReadingsEmptyState } from "@/components/readings/ReadingsEmptyState"

export function EmptyJournal() {
  const { t } = useTranslation()

  return (
    <ReadingsEmptyState
      title={t("journal.empty.title")}
      body={t("journal.empty.body")}
      actionLabel={t("journal.empty.action")}
    />
  )
}
