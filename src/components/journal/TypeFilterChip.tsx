import { useNavigation } from "@react-navigation/native"
import Lock from "lucide-react-native/icons/lock"
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { OptionSheet } from "@/components/ui/OptionSheet"
import { READING_TYPES, type ReadingType } from "@/lib/records/schemas/reading"

type TypeFilterChipProps = {
  value: ReadingType | null
  onChange: (value: ReadingType | null) => void
  isLocked: boolean
}

export function TypeFilterChip({ value, onChange, isLocked }: TypeFilterChipProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const options = READING_TYPES.map(type => ({ value: type, label: t(`reading.types.${type}`) }))

  if (isLocked) {
    return (
      <Chip
        icon={Lock}
        label={t("journal.typeFilter.title")}
        aria-label={t("journal.typeFilter.locked")}
        onPress={() => navigation.navigate("Paywall")}
      />
    )
  }

  return (
    <>
      <Chip
        icon={SlidersHorizontal}
        label={value ? t(`reading.types.${value}`) : t("journal.typeFilter.title")}
        isSelected={value !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("journal.typeFilter.title")}
        options={[{ value: null, label: t("journal.typeFilter.all") }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  )
}
