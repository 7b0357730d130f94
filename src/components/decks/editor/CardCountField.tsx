import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { ListSection } from "@/components/ui/ListSection"
import { SwitchRow } from "@/components/ui/SwitchRow"
import type { DeckForm } from "@/lib/decks/useDeckForm"

import { FieldGroup } from "./FieldGroup"

type CardCountFieldProps = { form: DeckForm }

export function CardCountField({ form: { control, setValue } }: CardCountFieldProps) {
  const { t } = useTranslation()
  const [cardSystem, isMajorsOnly] = useWatch({ control, name: ["cardSystem", "isMajorsOnly"] })

  // Every Lenormand deck has 36 cards.
  if (cardSystem === "lenormand") return null

  if (cardSystem === "custom") {
    return (
      <FieldGroup hint={t("decks.editor.cardCountHint")}>
        <ControlledTextField
          control={control}
          name="cardCount"
          label={t("decks.editor.cardCount")}
          placeholder={t("decks.editor.optional")}
          inputMode="numeric"
        />
      </FieldGroup>
    )
  }

  return (
    <ListSection>
      <SwitchRow
        label={t("decks.editor.majorsOnly")}
        description={t("decks.editor.majorsOnlyHint")}
        isChecked={isMajorsOnly}
        onChange={isChecked => setValue("isMajorsOnly", isChecked)}
      />
    </ListSection>
  )
}
