import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CardFan } from "@/components/cards/CardFan"
import { HeroPanel } from "@/components/ui/HeroPanel"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { ArrowDown } from "@/lib/theme/icons"
import { useIsShortScreen } from "@/lib/theme/layout"

const EXAMPLE_CARDS = [
  { name: "", cardKey: "three_of_cups" },
  { name: "", cardKey: "the_star" },
  { name: "", cardKey: "ace_of_wands" },
]
const COLUMNS = [
  { field: "date", className: "border-r border-gold/40" },
  { field: "cards", className: "flex-1" },
] as const

/** A row of a spreadsheet, and the cards that it becomes. */
export function ImportIllustration() {
  const { t } = useTranslation()
  const isShortScreen = useIsShortScreen()
  return (
    <HeroPanel aria-hidden className="w-full max-w-100 items-center gap-2">
      <View className="w-full flex-row rounded-control border border-gold/40">
        {COLUMNS.map(({ field, className }) => (
          <View key={field} className={className}>
            <View className="border-b border-gold/40 px-3 py-1.5">
              <Text variant="overline" tone="gold">
                {t(`importing.fields.${field}`)}
              </Text>
            </View>
            <Text variant="bodySmall" tone="onHero" className="px-3 py-2">
              {t(`importing.example.${field}`)}
            </Text>
          </View>
        ))}
      </View>
      {!isShortScreen && (
        <>
          <Icon icon={ArrowDown} tone="gold" />
          <CardFan cards={EXAMPLE_CARDS} cardWidth={64} variant="wide" />
        </>
      )}
    </HeroPanel>
  )
}
