import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import { useReadingForm } from "@/lib/editor/context"
import { ANSWERS, type Answer } from "@/lib/records/schemas/reading"
import { playSelectionHaptic } from "@/lib/theme/haptics"

/** An answer stays visible after a change of spread, until a second tap on it clears it. */
export function AnswerField() {
  const { t } = useTranslation()
  const form = useReadingForm()
  const [type, selectedAnswer] = useWatch({ control: form.control, name: ["type", "answer"] })

  if (type !== "yes_no" && selectedAnswer === null) return null

  function toggleAnswer(answer: Answer) {
    playSelectionHaptic()
    form.setValue("answer", answer === selectedAnswer ? null : answer)
  }

  return (
    <View
      role="radiogroup"
      aria-label={t("spreads.answer")}
      className="flex-row flex-wrap items-center gap-x-2"
    >
      <Text aria-hidden variant="caption" tone="muted" className="grow pl-1">
        {t("spreads.answer")}
      </Text>
      {ANSWERS.map(answer => (
        <Chip
          key={answer}
          role="radio"
          label={t(`spreads.answers.${answer}`)}
          isSelected={answer === selectedAnswer}
          onPress={() => toggleAnswer(answer)}
        />
      ))}
    </View>
  )
}
