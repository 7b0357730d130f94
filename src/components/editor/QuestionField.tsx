import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { ControlledTextField } from "@/components/ui/ControlledTextField"
import { useReadingForm } from "@/lib/editor/context"
import { MAX_QUESTION_LENGTH } from "@/lib/records/schemas/reading"

/** Offers starters while it is empty. Once cards are placed, it does so only after a tap. */
export function QuestionField() {
  const { t } = useTranslation()
  const form = useReadingForm()
  const [hasBeenFocused, setHasBeenFocused] = useState(false)
  const { isEmpty, hasCards, kind } = useWatch({
    control: form.control,
    name: ["question", "cards", "type"],
    compute: ([question, cards, type]) => ({
      isEmpty: question === "",
      hasCards: cards.length > 0,
      kind: type === "yes_no" ? ("closed" as const) : ("open" as const),
    }),
  })

  return (
    <>
      <ControlledTextField
        control={form.control}
        name="question"
        variant="title"
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        label={t("editor.question")}
        placeholder={t("editor.questionPlaceholder")}
        characterLimit={MAX_QUESTION_LENGTH}
        onFocus={() => setHasBeenFocused(true)}
      />
      {isEmpty && (!hasCards || hasBeenFocused) && (
        <ChipRow>
          {t(`editor.questionStarters.${kind}`, { returnObjects: true }).map(starter => (
            <Chip
              key={starter}
              label={starter}
              onPress={() => form.setValue("question", starter)}
            />
          ))}
        </ChipRow>
      )}
    </>
  )
}
