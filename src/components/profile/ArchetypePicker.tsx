import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { Medallion } from "@/components/ui/Medallion"
import { RadioCard } from "@/components/ui/RadioCard"
import { Text } from "@/components/ui/Text"
import { ARCHETYPES, type Archetype } from "@/lib/profile/schema"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { ARCHETYPE_EMBLEMS } from "./archetypeEmblems"

const MAX_TWO_COLUMN_FONT_SCALE = 1.25

type ArchetypePickerProps = {
  value: Archetype
  onChange: (archetype: Archetype) => void
}

export function ArchetypePicker({ value, onChange }: ArchetypePickerProps) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const widthClassName = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? "basis-full" : "basis-2/5"

  return (
    <View
      role="radiogroup"
      aria-label={t("profile.archetype")}
      className="flex-row flex-wrap gap-2.5"
    >
      {ARCHETYPES.map(archetype => {
        const name = t(`profile.archetypes.${archetype}`)
        const description = t(`profile.archetypeDescriptions.${archetype}`)
        return (
          <RadioCard
            key={archetype}
            label={`${name}, ${description}`}
            isSelected={archetype === value}
            onSelect={() => onChange(archetype)}
            className={mergeClassNames("shrink grow py-2.5", widthClassName)}
          >
            <Medallion {...ARCHETYPE_EMBLEMS[archetype]} size={40} />
            <Text variant="subheading" className="pt-1.5">
              {name}
            </Text>
            <Text variant="caption" tone="muted">
              {description}
            </Text>
          </RadioCard>
        )
      })}
    </View>
  )
}
