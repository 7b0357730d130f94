import { View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { useIsStacked } from "@/lib/theme/layout"

/** In points at the default text size. A narrower panel has no room for text beside the face. */
const MIN_ROW_WIDTH = 320

const LAYOUT_CLASSES = {
  row: { panel: "flex-row items-center gap-5", body: "flex-1 gap-1", text: "" },
  column: { panel: "items-center gap-4", body: "w-full gap-1", text: "text-center" },
}

type CardHeroPanelProps = {
  name: string
  cardKey: string | null
  cardSystem: CardSystem | null
  overline: string | null
  description: string
}

export function CardHeroPanel({ overline, description, ...card }: CardHeroPanelProps) {
  const classes = LAYOUT_CLASSES[useIsStacked(MIN_ROW_WIDTH) ? "column" : "row"]

  return (
    <HeroPanel className={classes.panel}>
      <CardFace {...card} width={92} />
      <View className={classes.body}>
        {overline !== null && (
          <Text variant="overline" tone="gold" className={classes.text}>
            {overline}
          </Text>
        )}
        <Text variant="title" tone="onHero" isHeading className={classes.text}>
          {card.name}
        </Text>
        <Text variant="bodySmall" tone="onHeroMuted" className={classes.text}>
          {description}
        </Text>
      </View>
    </HeroPanel>
  )
}
