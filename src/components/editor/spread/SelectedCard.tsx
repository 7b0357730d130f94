import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, Pressable, View } from "react-native"

import type { DiagramCard } from "@/components/spreads/DiagramPosition"
import { FieldMessage } from "@/components/ui/FieldMessage"
import { IconButton } from "@/components/ui/IconButton"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import { TextInput } from "@/components/ui/TextInput"
import { useCardMeaning } from "@/lib/decks/cards/queries"
import { formatCardLabel } from "@/lib/editor/cardPicker/labels"
import { updateSpread, useReadingForm } from "@/lib/editor/context"
import { updateCard } from "@/lib/editor/placement"
import { isValidCardNote } from "@/lib/editor/schema"
import { MAX_CARD_NOTE_LENGTH } from "@/lib/records/schemas/reading"
import { ChevronLeft, ChevronRight, Ellipsis } from "@/lib/theme/icons"
import { joinLabels } from "@/lib/utils/text"

type SelectedCardProps = {
  cards: DiagramCard[]
  card: DiagramCard
  onSelect: (cardId: string) => void
  onOpenOptions: (cardId: string) => void
}

/** The note's input stays mounted from card to card, so that the keyboard stays open. */
export function SelectedCard({ cards, card, onSelect, onOpenOptions }: SelectedCardProps) {
  const { t } = useTranslation()

  function selectAdjacentCard(step: -1 | 1) {
    const nextCard = cards.at((cards.indexOf(card) + step) % cards.length) ?? card
    onSelect(nextCard.id)
    AccessibilityInfo.announceForAccessibility(
      joinLabels([nextCard.position, formatCardLabel(nextCard, t)]),
    )
  }

  return (
    <Surface className="pt-1 pb-1">
      <View className="-mr-3 flex-row flex-wrap items-center justify-end">
        <View accessible className="grow basis-28 py-1.5">
          {Boolean(card.position) && (
            <Text variant="caption" tone="muted">
              {card.position}
            </Text>
          )}
          <Text variant="subheading">{formatCardLabel(card, t)}</Text>
        </View>
        <View className="flex-row">
          {cards.length > 1 && (
            <>
              <IconButton
                icon={ChevronLeft}
                tone="muted"
                label={t("editor.card.previous")}
                onPress={() => selectAdjacentCard(-1)}
              />
              <IconButton
                icon={ChevronRight}
                tone="muted"
                label={t("editor.card.next")}
                onPress={() => selectAdjacentCard(1)}
              />
            </>
          )}
          <IconButton
            icon={Ellipsis}
            tone="muted"
            label={t("editor.card.options")}
            onPress={() => onOpenOptions(card.id)}
          />
        </View>
      </View>
      <CardMeaning card={card} />
      <CardNoteField card={card} />
    </Surface>
  )
}

function CardMeaning({ card }: { card: DiagramCard }) {
  const meaning = useCardMeaning(card)
  const [isExpanded, setIsExpanded] = useState(false)

  // A catalog card always has a meaning, so its space is reserved while that loads.
  if (!meaning) return card.cardKey === null ? null : <View className="min-h-11" />

  return (
    <Pressable
      role="button"
      aria-label={`${meaning.label}: ${meaning.text}`}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className="min-h-11 justify-center active:opacity-60"
    >
      <Text
        tone="muted"
        numberOfLines={isExpanded ? undefined : 2}
        className="font-display-italic text-[15px] leading-[21px]"
      >
        {meaning.text}
      </Text>
    </Pressable>
  )
}

/** The only component that subscribes to the notes, so that a keystroke renders nothing else. */
function CardNoteField({ card }: { card: DiagramCard }) {
  const { t } = useTranslation()
  const form = useReadingForm()
  const formCards = useWatch({ control: form.control, name: "cards" })
  const note = formCards.find(({ id }) => id === card.id)?.note ?? ""

  return (
    <>
      <TextInput
        multiline
        scrollEnabled={false}
        aria-label={t("editor.card.note", { name: card.name })}
        placeholder={t("editor.card.notePlaceholder")}
        value={note}
        onChangeText={text =>
          updateSpread(form, values => updateCard(values, card.order, { note: text || null }))
        }
        className="min-h-11 py-2.5"
      />
      <FieldMessage
        error={isValidCardNote(note) ? undefined : t("validation.tooLong")}
        value={note}
        characterLimit={MAX_CARD_NOTE_LENGTH}
      />
    </>
  )
}
