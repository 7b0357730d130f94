import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { showActionError, showToast } from "@/components/ui/showToast"
import { useAcquireDeck, useDeckAccess } from "@/lib/decks/queries"
import type { ResolvedDeck } from "@/lib/records/deckIdentity"
import type { Deck } from "@/lib/records/types"
import { playSuccessHaptic } from "@/lib/theme/haptics"
import { PackageCheck, Plus } from "@/lib/theme/icons"

type DeckMainActionProps = { deck: ResolvedDeck; record: Deck | undefined }

/** Adds a typed or deleted deck, acquires a wished one, and starts a reading with an owned one. */
export function DeckMainAction({ deck, record }: DeckMainActionProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { canAddDeck, canAcquireDeck } = useDeckAccess()
  const acquisition = useAcquireDeck()

  function addDeck() {
    if (!canAddDeck) return navigation.navigate("Paywall", { reason: "deckLimit" })
    navigation.navigate("DeckEditor", {
      name: deck.deckNameText ?? "",
      cardSystem: deck.cardSystem,
    })
  }

  function acquireDeck(wishedDeck: Deck) {
    if (!canAcquireDeck) return navigation.navigate("Paywall", { reason: "deckLimit" })
    acquisition.mutate(wishedDeck, {
      onSuccess: () => {
        playSuccessHaptic()
        showToast(t("decks.detail.acquired"))
      },
      onError: showActionError,
    })
  }

  if (!record)
    return <Button icon={Plus} label={t("decks.detail.addToCollection")} onPress={addDeck} />

  if (record.content.status === "wished") {
    return (
      <Button
        icon={PackageCheck}
        label={t("decks.editor.markAcquired")}
        isLoading={acquisition.isPending}
        onPress={() => acquireDeck(record)}
      />
    )
  }

  return (
    <Button
      icon={Plus}
      label={t("decks.detail.read")}
      onPress={() => navigation.navigate("ReadingEditor", { deckId: record.id })}
    />
  )
}
