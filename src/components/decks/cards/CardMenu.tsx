import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useDeleteWithUndo } from "@/components/records/useDeleteWithUndo"
import { ActionMenu } from "@/components/ui/ActionMenu"
import { showActionError } from "@/components/ui/showToast"
import { useRemovableEntries } from "@/lib/decks/cards/queries"
import type { ResolvedCard } from "@/lib/records/collection"
import { pickDeckReference } from "@/lib/records/deckIdentity"
import { Layers, TextCursorInput, Trash } from "@/lib/theme/icons"

import { RenameCardDialog } from "./RenameCardDialog"

type CardMenuProps = {
  /** Its `name` is the display name. */
  card: ResolvedCard
}

export function CardMenu({ card }: CardMenuProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isRenaming, setIsRenaming] = useState(false)
  const { data: removableEntries = [] } = useRemovableEntries(card)
  const { mutate: deleteEntries } = useDeleteWithUndo()

  function removeCard() {
    deleteEntries(removableEntries, {
      onSuccess: () => navigation.goBack(),
      onError: showActionError,
    })
  }

  return (
    <>
      <ActionMenu
        label={t("decks.more")}
        title={card.name}
        actions={[
          {
            icon: TextCursorInput,
            label: t("decks.card.rename.action"),
            onPress: () => setIsRenaming(true),
          },
          card.deckNameText !== null && {
            icon: Layers,
            label: t("decks.card.openDeck"),
            onPress: () => navigation.navigate("DeckDetail", pickDeckReference(card)),
          },
          removableEntries.length > 0 && {
            icon: Trash,
            tone: "danger",
            label: t("decks.card.remove"),
            onPress: removeCard,
          },
        ]}
      />
      {isRenaming && <RenameCardDialog card={card} onClose={() => setIsRenaming(false)} />}
    </>
  )
}
