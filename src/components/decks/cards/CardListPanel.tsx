import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFan } from "@/components/cards/CardFan"
import { Surface } from "@/components/ui/Surface"
import { Tag } from "@/components/ui/Tag"
import { Text } from "@/components/ui/Text"
import type { CardListPreview } from "@/lib/decks/cards/cardList"
import { Check } from "@/lib/theme/icons"

/** The preview of a pasted list of card names. */
export function CardListPanel({ newNames, knownNames }: Omit<CardListPreview, "issue">) {
  const { t } = useTranslation()

  if (newNames.length + knownNames.length === 0) return null

  return (
    <Surface className="gap-3">
      <View className="flex-row items-center gap-3">
        <CardFan cards={newNames.map(name => ({ name, cardKey: null }))} cardWidth={36} />
        <View accessible aria-live="polite" className="flex-1">
          <Text variant="subheading">
            {t("decks.addCards.newCount", { count: newNames.length })}
          </Text>
          {knownNames.length > 0 && (
            <Text variant="bodySmall" tone="muted">
              {t("decks.addCards.knownCount", { count: knownNames.length })}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {newNames.map(name => (
          <Tag key={name} label={name} />
        ))}
        {knownNames.map(name => (
          <Tag key={name} label={name} icon={Check} tone="muted" />
        ))}
      </View>
    </Surface>
  )
}
