import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { formatCardLabel } from "@/lib/editor/cardPicker/labels"
import type { FormCard } from "@/lib/editor/schema"
import { joinLabels } from "@/lib/utils/text"

import type { SlotSize } from "./useSlotSize"

export type CardSlot = { title: string; position: string; card: FormCard | undefined }

type SlotCaptionProps = {
  slot: CardSlot
  index: number
  variant: SlotSize["variant"]
  secondDeckName: string | null
}

export function SlotCaption({ slot, index, variant, secondDeckName }: SlotCaptionProps) {
  const { t } = useTranslation()
  const { card, position } = slot
  const emptySlotLabel = position || t("editor.slots.choose")

  if (variant === "compact") {
    const heading = card && position ? position : t("editor.slots.number", { number: index + 1 })
    return (
      <View className="flex-1">
        <Text variant="caption" tone="muted" className="font-body">
          {joinLabels([heading, secondDeckName])}
        </Text>
        <Text variant="label" tone={card ? "default" : "accent"}>
          {card ? formatCardLabel(card, t) : emptySlotLabel}
        </Text>
      </View>
    )
  }

  // A large face shows the card's name itself.
  const lines = card
    ? [position, card.reversed && t("reading.reversed"), secondDeckName]
    : [emptySlotLabel]
  const caption = lines.filter(Boolean).join("\n")
  if (caption === "") return null

  return (
    <Text variant="caption" tone="muted" className="-mx-1.5 self-stretch text-center">
      {caption}
    </Text>
  )
}
