import { useState } from "react"
import { useFormState, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { MINOR_SUITS } from "@/lib/cards/catalog/cardKeys"
import { getTermName } from "@/lib/cards/vocabulary/cardNames"
import type { DeckForm } from "@/lib/decks/useDeckForm"
import { useLanguage } from "@/lib/i18n/i18n"
import { MAX_SUIT_NAME_LENGTH } from "@/lib/records/schemas/deck"
import { Plus } from "@/lib/theme/icons"
import { useScaledWidth } from "@/lib/theme/layout"

import { FieldGroup } from "./FieldGroup"

/** In points, at font scale 1. */
const MIN_FIELD_WIDTH = 130

type SuitNameFieldsProps = { form: DeckForm }

export function SuitNameFields({ form: { control, getValues } }: SuitNameFieldsProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const fieldWidth = useScaledWidth(MIN_FIELD_WIDTH)
  const [kind, cardSystem, isMajorsOnly] = useWatch({
    control,
    name: ["kind", "cardSystem", "isMajorsOnly"],
  })
  const { errors } = useFormState({ control, name: "suitNames" })
  const [isExpanded, setIsExpanded] = useState(() =>
    Object.values(getValues("suitNames")).some(Boolean),
  )

  // An error blocks Save, so its field stays visible.
  if ((kind !== "tarot" || isMajorsOnly) && !errors.suitNames) return null

  if (!isExpanded) {
    return (
      <View className="-my-1.5 flex-row">
        <Chip icon={Plus} label={t("decks.editor.nameSuits")} onPress={() => setIsExpanded(true)} />
      </View>
    )
  }

  return (
    <FieldGroup hint={t("decks.editor.suitsHint")}>
      <View className="flex-row flex-wrap gap-3">
        {MINOR_SUITS.map(suit => (
          <View key={suit} className="grow" style={{ width: fieldWidth }}>
            <ControlledTextField
              control={control}
              name={`suitNames.${suit}`}
              label={getTermName(suit, cardSystem, language)}
              placeholder={getTermName(suit, cardSystem, language)}
              characterLimit={MAX_SUIT_NAME_LENGTH}
              autoCapitalize="words"
            />
          </View>
        ))}
      </View>
    </FieldGroup>
  )
}
