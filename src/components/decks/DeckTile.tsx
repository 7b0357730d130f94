import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { RecordStateTags } from "@/components/records/RecordStateTags"
import { Surface } from "@/components/ui/Surface"
import { Tag } from "@/components/ui/Tag"
import { Text } from "@/components/ui/Text"
import type { Deck } from "@/lib/records/types"

import { DeckCover } from "./DeckCover"

const MAX_VISIBLE_THEME_COUNT = 3

type DeckTileProps = { deck: Deck; caption: string | null; coverHeight: number }

export function DeckTile({ deck, caption, coverHeight }: DeckTileProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { name, kind, cardSystem, themes } = deck.content
  const hiddenThemeCount = themes.length - MAX_VISIBLE_THEME_COUNT

  return (
    <Surface
      onPress={() =>
        navigation.navigate("DeckDetail", { deckId: deck.id, deckNameText: name, cardSystem })
      }
      className="grow overflow-hidden p-0"
    >
      <DeckCover content={deck.content} deckKey={deck.id} height={coverHeight} />
      <View className="gap-1.5 p-3">
        <Text variant="subheading" numberOfLines={3}>
          {name}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" tone="muted" numberOfLines={2} className="-mt-1 font-body">
            {caption}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-1.5">
          {themes.length === 0 && <Tag tone="muted" label={t(`decks.kinds.${kind}`)} />}
          {themes.slice(0, MAX_VISIBLE_THEME_COUNT).map((theme, index) => (
            <Tag key={index} label={theme} />
          ))}
          {hiddenThemeCount > 0 && <Tag tone="muted" label={`+${hiddenThemeCount}`} />}
        </View>
        <RecordStateTags record={deck} />
      </View>
    </Surface>
  )
}
