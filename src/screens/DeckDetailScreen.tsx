import { useState } from "react"
import { useTranslation } from "react-i18next"

import { DeckDetail } from "@/components/decks/detail/DeckDetail"
import { ReadingRow } from "@/components/readings/ReadingRow"
import { DeleteRecordDialog } from "@/components/records/DeleteRecordDialog"
import { KeptCopyState } from "@/components/records/KeptCopyState"
import { RecordSyncNotices } from "@/components/records/RecordSyncNotices"
import { ActionMenu } from "@/components/ui/ActionMenu"
import { EmptyState } from "@/components/ui/EmptyState"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { useReadingCaptionFormatter } from "@/lib/readings/useReadingCaptionFormatter"
import { useCollection } from "@/lib/records/context"
import { findDeck, NO_DECK, pickDeckReference, resolveDeck } from "@/lib/records/deckIdentity"
import { Layers, ListPlus, Pencil, Trash } from "@/lib/theme/icons"
import type { RootScreenProps } from "@/navigation/routes"

export function DeckDetailScreen({ navigation, route }: RootScreenProps<"DeckDetail">) {
  const { t } = useTranslation()
  const collection = useCollection()
  const formatCaption = useReadingCaptionFormatter()
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false)
  const deck = resolveDeck(collection, { ...NO_DECK, ...route.params })
  const record = findDeck(collection, deck)
  const openDeleteDialog = () => setIsDeleteDialogOpen(true)

  if (!deck.deckNameText) {
    return (
      <ScrollScreen header={<ScreenHeader onBack={navigation.goBack} />}>
        <KeptCopyState recordType="deck" id={deck.deckKey}>
          <EmptyState icon={Layers} title={t("decks.detail.missing")} />
        </KeptCopyState>
      </ScrollScreen>
    )
  }

  const actions = record && (
    <>
      <IconButton
        icon={Pencil}
        label={t("common.edit")}
        onPress={() => navigation.navigate("DeckEditor", { deckId: record.id })}
      />
      <ActionMenu
        label={t("decks.more")}
        title={record.content.name}
        actions={[
          record.content.status === "owned" && {
            icon: ListPlus,
            label: t("decks.addCards.title"),
            onPress: () => navigation.navigate("AddCards", pickDeckReference(deck)),
          },
          { icon: Trash, tone: "danger", label: t("common.delete"), onPress: openDeleteDialog },
        ]}
      />
    </>
  )

  return (
    <Screen isPadded={false} header={<ScreenHeader onBack={navigation.goBack} actions={actions} />}>
      <DeckDetail
        deck={deck}
        record={record}
        notices={record && <RecordSyncNotices record={record} onDelete={openDeleteDialog} />}
        renderReading={reading => (
          // Every row is of this deck, so the caption omits its name.
          <ReadingRow
            reading={reading}
            caption={formatCaption({ ...reading.content, ...NO_DECK })}
          />
        )}
      />
      {record && isDeleteDialogOpen && (
        <DeleteRecordDialog
          record={record}
          onClose={() => setIsDeleteDialogOpen(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  )
}
