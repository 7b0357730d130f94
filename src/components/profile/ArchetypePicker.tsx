import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconBadge } from "@/components/ui/IconBadge"
import { RadioCard } from "@/components/ui/RadioCard"
import { Text } from "@/components/ui/Text"
import { ARCHETYPES, type Archetype } from "@/lib/records/schemas/profile"
import { useIsStacked } from "@/lib/theme/layout"

import { ARCHETYPE_EMBLEMS } from "./archetypeEmblems"

const MIN_TWO_COLUMN_WIDTH = 270

type ArchetypePickerProps = {
  value: Archetype
  onChange: (archetype: Archetype) => void
}

export function ArchetypePicker({ value, onChange }: ArchetypePickerProps) {
  const { t } = useTranslation()
  const cardClassName = useIsStacked(MIN_TWO_COLUMN_WIDTH)
    ? "basis-full flex-row items-center gap-3 py-2.5 pr-9"
    : "shrink grow basis-2/5 gap-1.5 py-2.5"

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
            className={cardClassName}
          >
            <IconBadge {...ARCHETYPE_EMBLEMS[archetype]} size={40} />
            <View className="shrink">
              <Text variant="subheading">{name}</Text>
              <Text variant="caption" tone="muted">
                {description}
              </Text>
            </View>
          </RadioCard>
        )
      })}
    </View>
  )
}
