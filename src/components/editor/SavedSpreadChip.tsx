import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { OptionSheet } from "@/components/ui/OptionSheet"
import type { CustomSpread } from "@/lib/editor/schema"
import { joinLabels } from "@/lib/utils/text"

const MAX_LISTED_POSITION_COUNT = 5

type SavedSpreadChipProps = {
  spreads: CustomSpread[]
  selectedLabel: string | undefined
  onSelect: (label: string) => void
}

export function SavedSpreadChip({ spreads, selectedLabel, onSelect }: SavedSpreadChipProps) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const title = t("editor.spreads.title")
  const options = spreads.map(({ label, positions }) => ({
    value: label,
    label,
    description: joinLabels([
      t("editor.spreads.cardCount", { count: positions.length }),
      positions.length <= MAX_LISTED_POSITION_COUNT && positions.filter(Boolean).join(", "),
    ]),
  }))

  return (
    <>
      <Chip
        label={selectedLabel ?? title}
        aria-label={selectedLabel && `${title}, ${selectedLabel}`}
        trailingIcon={ChevronDown}
        isSelected={selectedLabel !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={selectedLabel}
        onChange={onSelect}
      />
    </>
  )
}
