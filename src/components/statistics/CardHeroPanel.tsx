import type { ReactNode } from "react"
import { View } from "react-native"

import type { FaceProps } from "@/components/cards/ArtFace"
import { CardFace } from "@/components/cards/CardFace"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Text } from "@/components/ui/Text"
import { useIsStacked } from "@/lib/theme/layout"

/** In points at the default text size. A narrower panel has no room for text beside the face. */
const MIN_ROW_WIDTH = 320
const DEFAULT_FACE_WIDTH = 92

const LAYOUT_CLASSES = {
  row: { panel: "flex-row items-center gap-5", body: "flex-1 items-start gap-1", text: "w-full" },
  column: {
    panel: "items-center gap-4",
    body: "w-full items-center gap-1",
    text: "w-full text-center",
  },
}

type CardHeroPanelProps = Omit<FaceProps, "width"> & {
  overline: string | null
  description: string
  faceWidth?: number
  /** Shown below the description. */
  children?: ReactNode
}

export function CardHeroPanel({
  overline,
  description,
  faceWidth = DEFAULT_FACE_WIDTH,
  children,
  ...card
}: CardHeroPanelProps) {
  const classes = LAYOUT_CLASSES[useIsStacked(MIN_ROW_WIDTH) ? "column" : "row"]

  return (
    <HeroPanel className={classes.panel}>
      <CardFace {...card} width={faceWidth} />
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
        {children}
      </View>
    </HeroPanel>
  )
}
