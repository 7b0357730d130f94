import { Pressable, View, type ViewStyle } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { CardFlip } from "@/components/cards/CardFlip"
import { Icon } from "@/components/ui/Icon"
import { getCardRadius } from "@/lib/cards/art/drawing/geometry"
import type { ResolvedCard } from "@/lib/records/collection"
import type { DrawnCard } from "@/lib/records/schemas/reading"
import { Plus } from "@/lib/theme/icons"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { NumberBadge, PositionNumber } from "./PositionMarks"

/** In points: how far the ring of a selected card extends past it. */
const RING_OFFSET = 3

export type DiagramCard = ResolvedCard & Pick<DrawnCard, "id" | "order" | "position" | "reversed">

/** What the editor adds to a diagram. */
export type DiagramEditing = {
  selectedOrder: number | undefined
  /** The empty position that shows a plus sign. */
  nextOrder: number | undefined
  getAccessibleName: (order: number) => string
}

type DiagramPositionProps = {
  order: number
  card: DiagramCard | undefined
  cardWidth: number
  isSideways?: boolean
  isNumbered?: boolean
  style?: ViewStyle
  editing: DiagramEditing | undefined
  onPress: (order: number) => void
}

export function DiagramPosition(props: DiagramPositionProps) {
  const { order, card, cardWidth, isSideways = false, isNumbered, style, editing, onPress } = props
  const borderRadius = getCardRadius(cardWidth)
  const isSelected = order === editing?.selectedOrder
  const isNext = order === editing?.nextOrder
  const numberProps = { number: order + 1, cardWidth }

  let face = card && <CardFace {...card} width={cardWidth} />
  if (card && editing) face = <CardFlip key={card.identity}>{face}</CardFlip>
  if (card && isSideways) face = <View style={{ transform: [{ rotate: "-90deg" }] }}>{face}</View>

  return (
    <View
      className={mergeClassNames(
        "items-center justify-center",
        !card && "border border-dashed",
        !card && (editing ? "border-gold/70" : "border-gold/35"),
        !card && isSideways && "bg-hero-center/85",
        isNext && "border-gold bg-gold/15",
      )}
      // The next position may lie beneath another, as the first of a Celtic cross does.
      style={[style, { borderRadius, zIndex: isNext ? 1 : 0 }]}
    >
      {isSelected && (
        <View
          className="absolute border-2 border-gold"
          style={{ inset: -RING_OFFSET, borderRadius: borderRadius + RING_OFFSET }}
        />
      )}
      {face}
      {card && isNumbered && <NumberBadge {...numberProps} isSideways={isSideways} />}
      {isNext && <Icon icon={Plus} tone="gold" size={Math.min(28, cardWidth / 2)} />}
      {!card && !isNext && <PositionNumber {...numberProps} />}
      {(card || editing) && (
        <Pressable
          role={editing && "button"}
          aria-label={editing?.getAccessibleName(order)}
          accessibilityState={{ selected: isSelected }}
          tabIndex={editing ? 0 : -1}
          hitSlop={RING_OFFSET}
          onPress={() => onPress(order)}
          className="absolute inset-0 active:bg-gold/25"
          style={{ borderRadius }}
        />
      )}
    </View>
  )
}
