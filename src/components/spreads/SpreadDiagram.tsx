import { Fragment } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MAX_BAR_FONT_SCALE, Text } from "@/components/ui/Text"
import type { SpreadGeometry } from "@/lib/spreads/geometry"

import { DiagramPosition, type DiagramCard, type DiagramEditing } from "./DiagramPosition"
import { PositionLabel } from "./PositionMarks"

export type DiagramContent = {
  cards: DiagramCard[]
  /** Without it the diagram is hidden from screen readers, so a list must offer the same cards. */
  editing?: DiagramEditing
  onPress: (order: number) => void
}

type SpreadDiagramProps = DiagramContent & { geometry: SpreadGeometry; fontSize: number }

export function SpreadDiagram({ geometry, fontSize, cards, editing, onPress }: SpreadDiagramProps) {
  const { width, height, positions } = geometry

  return (
    <View aria-hidden={!editing} className="self-center" style={{ width, height }}>
      {positions.map(({ box, label, ...position }, order) => (
        <Fragment key={order}>
          <DiagramPosition
            {...position}
            order={order}
            card={cards.find(card => card.order === order)}
            style={{ position: "absolute", ...box }}
            editing={editing}
            onPress={onPress}
          />
          {label && <PositionLabel {...label} fontSize={fontSize} />}
        </Fragment>
      ))}
    </View>
  )
}

/** In points. */
const EXTRA_CARD_WIDTH = 44

export function ExtraCards({ cards, editing, onPress }: DiagramContent) {
  const { t } = useTranslation()

  return (
    <View
      aria-hidden={!editing}
      className="mx-3.5 flex-row flex-wrap justify-center gap-y-3 border-t border-gold/20 pt-3.5 pb-2"
    >
      {cards.map(card => (
        <View key={card.id} className="max-w-32 grow basis-18 items-center gap-1.5 px-1">
          <DiagramPosition
            order={card.order}
            card={card}
            cardWidth={EXTRA_CARD_WIDTH}
            editing={editing}
            onPress={onPress}
          />
          <Text
            aria-hidden
            variant="caption"
            tone="onHeroMuted"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            numberOfLines={2}
            className="text-center text-[11px] leading-[14px]"
          >
            {card.position || t("editor.extraCards.title")}
          </Text>
        </View>
      ))}
    </View>
  )
}
