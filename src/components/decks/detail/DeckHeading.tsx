import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DeckFan } from "@/components/decks/DeckCover"
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail"
import { Tag } from "@/components/ui/Tag"
import { Text } from "@/components/ui/Text"
import { getCoverSeed } from "@/lib/decks/coverSeed"
import { useDuplicateNameLabels } from "@/lib/decks/useDuplicateNameLabels"
import { fitSize } from "@/lib/photos/zoom"
import type { ResolvedDeck } from "@/lib/records/deckIdentity"
import type { DeckContent } from "@/lib/records/schemas/deck"
import { useContentWidth, useIsStacked } from "@/lib/theme/layout"
import { joinLabels } from "@/lib/utils/text"

/** In points, at font scale 1. */
const MIN_ROW_WIDTH = 260
const MAX_COVER_HEIGHT = 220
const MAX_FAN_CARD_WIDTH = 100
/** As fractions of the content width. */
const COVER_WIDTH_RATIO = 0.4
const FAN_CARD_WIDTH_RATIO = 0.215
/** In characters. A longer name, or longer themes, go below the cover. */
const MAX_ROW_TEXT_LENGTH = 40

type DeckHeadingProps = {
  deck: ResolvedDeck
  /** Undefined for a deck that is not in the collection. */
  content: DeckContent | undefined
  cardCount: number
}

export function DeckHeading({ deck, content, cardCount }: DeckHeadingProps) {
  const { t } = useTranslation()
  const contentWidth = useContentWidth()
  const { cardSystem, deckKey } = deck
  const name = deck.deckNameText ?? ""
  const { themes = [], photos = [], author = null } = content ?? {}
  const [coverPhoto] = photos
  const isCoverWide = coverPhoto !== undefined && coverPhoto.width > coverPhoto.height
  const isTextLong =
    name.length > MAX_ROW_TEXT_LENGTH || themes.join("").length > MAX_ROW_TEXT_LENGTH
  const isStacked = useIsStacked(MIN_ROW_WIDTH) || isCoverWide || isTextLong
  const duplicateLabel = useDuplicateNameLabels().get(deckKey) ?? null
  const systemLabel =
    cardSystem && t(cardSystem === "custom" ? "decks.kinds.oracle" : `cards.systems.${cardSystem}`)
  const caption = joinLabels([
    systemLabel,
    cardCount > 0 && t("decks.cardCount", { count: cardCount }),
  ])
  const byline = joinLabels([
    author,
    ![author, systemLabel].includes(duplicateLabel) && duplicateLabel,
  ])
  const coverBounds = {
    width: isStacked ? contentWidth : contentWidth * COVER_WIDTH_RATIO,
    height: MAX_COVER_HEIGHT,
  }

  return (
    <View className={isStacked ? "items-center gap-3.5" : "flex-row items-center gap-3.5"}>
      {coverPhoto ? (
        <PhotoThumbnail
          photo={coverPhoto}
          photos={photos}
          size={fitSize(coverPhoto, coverBounds)}
        />
      ) : (
        <DeckFan
          seed={getCoverSeed({ name, themes })}
          deckKey={deckKey}
          cardWidth={Math.min(contentWidth * FAN_CARD_WIDTH_RATIO, MAX_FAN_CARD_WIDTH)}
        />
      )}
      <View className={isStacked ? "w-full gap-0.5" : "flex-1 gap-0.5"}>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
        <Text variant="title" isHeading>
          {name}
        </Text>
        {byline !== "" && (
          <Text variant="bodySmall" tone="muted">
            {byline}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-1.5 pt-1.5">
          {!content && <Tag tone="muted" label={t("decks.detail.notInCollection")} />}
          {themes.map((theme, index) => (
            <Tag key={index} label={theme} />
          ))}
        </View>
      </View>
    </View>
  )
}
