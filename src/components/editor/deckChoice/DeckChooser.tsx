import { sortBy } from "es-toolkit/array/sortBy"
import { uniqBy } from "es-toolkit/array/uniqBy"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DeckCover } from "@/components/decks/DeckCover"
import { Button } from "@/components/ui/Button"
import { Icon } from "@/components/ui/Icon"
import { OptionRow } from "@/components/ui/OptionRow"
import { Sheet } from "@/components/ui/Sheet"
import { buildNewDeckContent } from "@/lib/decks/form"
import { useDeckAccess } from "@/lib/decks/queries"
import { useDuplicateNameLabels } from "@/lib/decks/useDuplicateNameLabels"
import { useSpreadValues } from "@/lib/editor/context"
import { useDeckChoices } from "@/lib/editor/queries"
import { useCollection } from "@/lib/records/context"
import {
  findDeck,
  pickDeckReference,
  resolveDeck,
  type DeckReference,
  type ResolvedDeck,
} from "@/lib/records/deckIdentity"
import { playSelectionHaptic } from "@/lib/theme/haptics"
import { Ban, PencilLine, Plus } from "@/lib/theme/icons"

import { DeckNameDialog } from "./DeckNameDialog"

/** In points. */
const COVER_SIZE = 52
/** The sheet is not virtualized, and each cover has three card faces. */
const PAGE_SIZE = 12

type DeckChooserProps = {
  title: string
  value: DeckReference
  /** Always among the options: no deck for a reading, and the reading's deck for a card. */
  baseDeck: DeckReference
  onChange: (deck: DeckReference) => void
  onClose: () => void
}

/** Open for as long as it is mounted. With no deck to choose from, it asks for a name at once. */
export function DeckChooser({ title, value, baseDeck, onChange, onClose }: DeckChooserProps) {
  const { t } = useTranslation()
  const collection = useCollection()
  const { canAddDeck } = useDeckAccess()
  const { data: storedDecks = [], isPending } = useDeckChoices()
  const duplicateNameLabels = useDuplicateNameLabels()
  const secondDecks = useSpreadValues().cards.filter(card => card.deckNameText)
  const [isTyping, setIsTyping] = useState(false)
  const [shownCount, setShownCount] = useState(PAGE_SIZE)

  const selectedKey = resolveDeck(collection, value).deckKey
  const formDecks = [value, baseDeck, ...secondDecks].map(deck => resolveDeck(collection, deck))
  const decks = uniqBy([...formDecks, ...storedDecks], deck => deck.deckKey)
  const shownDecks = sortBy(decks.slice(0, shownCount), [deck => deck.deckNameText === null])

  function selectDeck(deck: DeckReference) {
    playSelectionHaptic()
    onClose()
    onChange(pickDeckReference(deck))
  }

  function getDescription({ deckKey, deckNameText, isInCollection }: ResolvedDeck) {
    if (isInCollection) return duplicateNameLabels.get(deckKey) ?? undefined
    return deckNameText ? t("cardPicker.deck.notInCollection") : undefined
  }

  if (isPending) return null
  // State keeps the dialog open while adding its deck extends `decks`.
  if (!isTyping && decks.length === 1) setIsTyping(true)
  if (isTyping) {
    return <DeckNameDialog knownDecks={decks} onConfirm={selectDeck} onClose={onClose} />
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <Button
        variant="secondary"
        icon={canAddDeck ? Plus : PencilLine}
        label={t(canAddDeck ? "cardPicker.deck.add" : "editor.deck.other")}
        onPress={() => setIsTyping(true)}
      />
      <View role="radiogroup" className="-mx-3">
        {shownDecks.map(deck => (
          <OptionRow
            key={deck.deckKey}
            label={deck.deckNameText ?? t("editor.deck.none")}
            description={getDescription(deck)}
            image={<DeckThumbnail deck={deck} />}
            isSelected={deck.deckKey === selectedKey}
            onPress={() => selectDeck(deck)}
          />
        ))}
      </View>
      {decks.length > shownCount && (
        <Button
          variant="ghost"
          label={t("cardPicker.deck.showMore")}
          onPress={() => setShownCount(shownCount * 2)}
        />
      )}
    </Sheet>
  )
}

function DeckThumbnail({ deck }: { deck: ResolvedDeck }) {
  const content = findDeck(useCollection(), deck)?.content
  const { deckKey, deckNameText: name } = deck

  return (
    <View
      className="overflow-hidden rounded-control bg-surface-muted"
      style={{ width: COVER_SIZE, height: COVER_SIZE }}
    >
      {name ? (
        <DeckCover
          content={content ?? { ...buildNewDeckContent("owned"), name }}
          deckKey={deckKey}
          height={COVER_SIZE}
        />
      ) : (
        <View className="flex-1 items-center justify-center">
          <Icon icon={Ban} tone="muted" />
        </View>
      )}
    </View>
  )
}
