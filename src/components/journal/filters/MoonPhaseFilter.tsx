import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { MoonIcon } from "@/components/time/MoonIcon"
import { Text } from "@/components/ui/Text"
import { playSelectionHaptic } from "@/lib/theme/haptics"
import { useContentWidth } from "@/lib/theme/layout"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"
import { MOON_PHASES, type MoonPhaseName } from "@/lib/time/moonPhase"
import { joinLabels } from "@/lib/utils/text"

/** In points: eight 44 pt targets, less the row's negative margins. */
const MIN_SINGLE_ROW_WIDTH = 344

type MoonPhaseFilterProps = {
  value: MoonPhaseName | null
  onChange: (value: MoonPhaseName | null) => void
}

export function MoonPhaseFilter({ value, onChange }: MoonPhaseFilterProps) {
  const { t } = useTranslation()
  const isSingleRow = useContentWidth() >= MIN_SINGLE_ROW_WIDTH

  function togglePhase(phase: MoonPhaseName) {
    playSelectionHaptic()
    onChange(phase === value ? null : phase)
  }

  return (
    <View role="group" aria-label={t("journal.filters.moonPhase")} className="gap-1">
      <Text variant="caption" tone="muted" isHeading>
        {joinLabels([t("journal.filters.moonPhase"), value && t(`moon.${value}`)])}
      </Text>
      <View className="-mx-1 flex-row flex-wrap">
        {MOON_PHASES.map(phase => (
          <Pressable
            key={phase}
            role="checkbox"
            aria-label={t(`moon.${phase}`)}
            aria-checked={phase === value}
            onPress={() => togglePhase(phase)}
            className={mergeClassNames(
              "h-11 items-center justify-center rounded-control border active:opacity-60",
              isSingleRow ? "w-1/8" : "w-1/4",
              phase === value ? "border-accent bg-surface-muted" : "border-transparent",
            )}
          >
            <MoonIcon phase={phase} size={26} />
          </Pressable>
        ))}
      </View>
    </View>
  )
}
