import { useNavigation } from "@react-navigation/native"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SpreadTile } from "@/components/spreads/SpreadTile"
import { Chip } from "@/components/ui/Chip"
import { Notice } from "@/components/ui/Notice"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { Text } from "@/components/ui/Text"
import { changeSpread, useReadingForm, useSpreadValues } from "@/lib/editor/context"
import { applySpread, applyType, listCustomSpreads } from "@/lib/editor/spreadChange"
import { READING_TYPES, type ReadingType } from "@/lib/records/schemas/reading"
import { listPresets } from "@/lib/spreads/presets"
import { useSpreads } from "@/lib/spreads/queries"
import { convertToReadingSpread, type ReadingSpread } from "@/lib/spreads/readingLayout"
import { playSelectionHaptic } from "@/lib/theme/haptics"
import { getRecordedTime } from "@/lib/time/localTime"
import type { EditorNavigation } from "@/navigation/routes"

const TILE_ROW_CLASSES = "flex-row flex-wrap gap-3"
/** With one of these, a reading without cards continues in the card picker, which saves a tap. */
const MULTI_CARD_TYPES: ReadingType[] = ["three", "celtic_cross"]

export function SpreadChooser() {
  const { t } = useTranslation()
  const navigation = useNavigation<EditorNavigation>()
  const form = useReadingForm()
  const { type, customTypeLabel, layout, cards } = useSpreadValues()
  const [time, formerSpreads] = useWatch({ control: form.control, name: ["time", "formerSpreads"] })
  const { data: records = [], isPending, isError, refetch } = useSpreads()

  const current = { type, customTypeLabel, layout }
  const presets = listPresets(getRecordedTime(time), t)
  const listedSpreads = [
    ...records.map(({ content }) => convertToReadingSpread(content)),
    ...presets,
  ]
  const isListed = (spread: ReadingSpread) => listedSpreads.some(other => isEqual(other, spread))
  const unlistedSpreads = listCustomSpreads({ ...current, formerSpreads }).filter(
    spread => !isListed(spread),
  )
  const hasSelectedTile = [...listedSpreads, ...unlistedSpreads].some(spread =>
    isEqual(spread, current),
  )

  function selectType(nextType: ReadingType) {
    playSelectionHaptic()
    changeSpread(form, values => applyType(values, nextType, t))
    navigation.popTo("ReadingForm", { isNamingSpread: nextType === "custom" })
    if (cards.length === 0 && MULTI_CARD_TYPES.includes(nextType)) {
      navigation.navigate("CardPicker", { order: 0 })
    }
  }

  function selectSpread(spread: ReadingSpread) {
    playSelectionHaptic()
    changeSpread(form, values => applySpread(values, spread))
    navigation.popTo("ReadingForm", { isNamingSpread: false })
  }

  function getTileProps(spread: ReadingSpread) {
    return { spread, isSelected: isEqual(spread, current), onSelect: selectSpread }
  }

  function renderSection(title: string, spreads: ReadingSpread[]) {
    return (
      <>
        <SectionHeader title={title} className="min-h-11 pt-2" />
        <View role="radiogroup" aria-label={title} className={TILE_ROW_CLASSES}>
          {spreads.map((spread, index) => (
            <SpreadTile key={index} {...getTileProps(spread)} />
          ))}
        </View>
      </>
    )
  }

  if (isPending) return null

  return (
    <>
      <View role="radiogroup" aria-label={t("editor.type")} className="flex-row flex-wrap gap-x-2">
        {READING_TYPES.map(option => (
          <Chip
            key={option}
            role="radio"
            label={option === "custom" ? t("spreads.custom") : t(`reading.types.${option}`)}
            aria-label={t(`reading.types.${option}`)}
            isSelected={option === type && !hasSelectedTile}
            onPress={() => selectType(option)}
          />
        ))}
      </View>
      {unlistedSpreads.length > 0 && renderSection(t("spreads.fromThisReading"), unlistedSpreads)}
      <SectionHeader
        title={t("spreads.saved")}
        action={{
          label: t("spreads.design"),
          onPress: () => navigation.navigate("EditorSpreadDesigner"),
        }}
      />
      {isError && (
        <Notice
          variant="danger"
          body={t("common.actionFailed")}
          action={{ label: t("common.retry"), onPress: refetch }}
        />
      )}
      {records.length > 0 ? (
        <View className={TILE_ROW_CLASSES}>
          {records.map(({ id, content }) => (
            <SpreadTile
              key={id}
              {...getTileProps(convertToReadingSpread(content))}
              notes={content.notes}
              onEdit={() => navigation.navigate("EditorSpreadDesigner", { spreadId: id })}
            />
          ))}
        </View>
      ) : (
        <Text variant="bodySmall" tone="muted">
          {t("spreads.noneSaved")}
        </Text>
      )}
      {renderSection(t("spreads.more"), presets)}
    </>
  )
}
