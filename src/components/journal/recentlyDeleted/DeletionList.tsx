import { useNavigation } from "@react-navigation/native"
import { FlashList } from "@shopify/flash-list"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/EmptyState"
import { FlashListCell } from "@/components/ui/FlashListCell"
import { showActionError, showToast } from "@/components/ui/showToast"
import { Text } from "@/components/ui/Text"
import { useDeckAccess } from "@/lib/decks/queries"
import type { Deletion } from "@/lib/journal/recentlyDeleted/deletions"
import { useRestoreRecords } from "@/lib/journal/recentlyDeleted/queries"
import { useCollection } from "@/lib/records/context"
import { Trash } from "@/lib/theme/icons"
import { useListContentStyle } from "@/lib/theme/layout"

import { DeletionRow } from "./DeletionRow"
import { EraseRecordsDialog } from "./EraseRecordsDialog"

type DeletionListProps = { deletions: Deletion[] }

export function DeletionList({ deletions }: DeletionListProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const contentStyle = useListContentStyle()
  const { decks } = useCollection()
  const { canAddDeck } = useDeckAccess()
  const { mutate: restoreRecords } = useRestoreRecords()
  const [idsToErase, setIdsToErase] = useState<string[] | null>(null)
  const introduction = t("deletion.list.introduction")

  function restoreDeletion({ record, recordIds, isDormant }: Deletion): void {
    // The deck limit applies only if a deck that was added since has taken the freed slot.
    const isSlotTaken =
      record.recordType === "deck" && decks.some(deck => deck.createdAt > record.deletedAt)
    if (isSlotTaken && !canAddDeck) return navigation.navigate("Paywall", { reason: "deckLimit" })
    restoreRecords(recordIds, {
      onSuccess: () => showToast(t(isDormant ? "deletion.restoredDormant" : "deletion.restored")),
      onError: showActionError,
    })
  }

  return (
    <>
      <FlashList
        data={deletions}
        keyExtractor={deletion => deletion.record.id}
        CellRendererComponent={FlashListCell}
        renderItem={({ item }) => (
          <DeletionRow
            deletion={item}
            onRestore={() => restoreDeletion(item)}
            onErase={() => setIdsToErase(item.recordIds)}
          />
        )}
        ListHeaderComponent={
          deletions.length > 0 ? (
            <Text variant="bodySmall" tone="muted" className="px-1 pb-3.5">
              {introduction}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon={Trash} title={t("deletion.list.emptyTitle")} body={introduction} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[contentStyle, { flexGrow: 1 }]}
      />
      {idsToErase && (
        <EraseRecordsDialog recordIds={idsToErase} onClose={() => setIdsToErase(null)} />
      )}
    </>
  )
}
