import { useEffect, useRef, type ComponentRef } from "react"
import { Pressable, ScrollView, View } from "react-native"

import { CardFace } from "@/components/cards/CardFace"
import type { ResolvedCard } from "@/lib/records/collection"
import { useContentWidth } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

/** In points. */
const ITEM_WIDTH = 44
const FACE_WIDTH = 32

type FaceTargetStripProps = {
  cards: ResolvedCard[]
  selectedIndex: number
  isDisabled: boolean
  onSelect: (index: number) => void
}

/** The cards of a reading as small faces, each of which changes to its photo when that is saved. */
export function FaceTargetStrip({
  cards,
  selectedIndex,
  isDisabled,
  onSelect,
}: FaceTargetStripProps) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const centeredOffset = (selectedIndex + 0.5) * ITEM_WIDTH - useContentWidth() / 2

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, centeredOffset) })
  }, [centeredOffset])

  return (
    <View role="radiogroup" className="-mx-5">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center px-5"
      >
        {cards.map((card, index) => (
          <Pressable
            key={index}
            role="radio"
            aria-label={card.name}
            aria-checked={index === selectedIndex}
            disabled={isDisabled}
            onPress={() => onSelect(index)}
            className={mergeClassNames(
              "items-center rounded-lg border-2 py-1 active:opacity-70",
              index === selectedIndex ? "border-gold" : "border-transparent",
            )}
            style={{ width: ITEM_WIDTH }}
          >
            <CardFace {...card} reversed={false} width={FACE_WIDTH} />
          </Pressable>
        ))}
      </ScrollView>
    </View>
  )
}
