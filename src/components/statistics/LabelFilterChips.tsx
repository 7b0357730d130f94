import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { OptionSheet } from "@/components/ui/OptionSheet"
import { getQuerentLabel } from "@/lib/readings/labels"
import type { UsedLabels } from "@/lib/readings/usedLabels"
import { Hash, UserRound } from "@/lib/theme/icons"

/** A null `querent` is the user. */
export type LabelFilters = { querent: string | null; tag: string | null }

type LabelFilterChipsProps = {
  labels: UsedLabels | undefined
  value: LabelFilters
  onChange: (value: LabelFilters) => void
}

/** Each chip appears once the journal has a value for it. */
export function LabelFilterChips({ labels, value, onChange }: LabelFilterChipsProps) {
  const { t } = useTranslation()
  const [openSheet, setOpenSheet] = useState<keyof LabelFilters | null>(null)
  const { tags = [], querents = [] } = labels ?? {}

  return (
    <>
      {(querents.length > 0 || value.querent !== null) && (
        <Chip
          icon={UserRound}
          label={getQuerentLabel(value.querent, t)}
          isSelected={value.querent !== null}
          onPress={() => setOpenSheet("querent")}
        />
      )}
      {(tags.length > 0 || value.tag !== null) && (
        <Chip
          icon={Hash}
          label={value.tag ?? t("reading.tags.title")}
          isSelected={value.tag !== null}
          onPress={() => setOpenSheet("tag")}
        />
      )}
      <OptionSheet
        isOpen={openSheet === "querent"}
        onClose={() => setOpenSheet(null)}
        title={t("journal.filters.querent")}
        options={[null, ...querents].map(querent => ({
          value: querent,
          label: getQuerentLabel(querent, t),
        }))}
        value={value.querent}
        onChange={querent => onChange({ ...value, querent })}
      />
      <OptionSheet
        isOpen={openSheet === "tag"}
        onClose={() => setOpenSheet(null)}
        title={t("reading.tags.title")}
        options={[
          { value: null, label: t("statistics.allTags") },
          ...tags.map(tag => ({ value: tag, label: `#${tag}` })),
        ]}
        value={value.tag}
        onChange={tag => onChange({ ...value, tag })}
      />
    </>
  )
}
