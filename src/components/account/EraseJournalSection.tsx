import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import { Trash } from "@/lib/theme/icons"

import { EraseJournalDialog } from "./EraseJournalDialog"

export function EraseJournalSection() {
  const { t } = useTranslation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  return (
    <ListSection>
      <ListRow
        icon={Trash}
        tone="danger"
        label={t("settings.erase.label")}
        hasChevron={false}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <EraseJournalDialog onClose={() => setIsDialogOpen(false)} />}
    </ListSection>
  )
}
