import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import type { Answer } from "@/lib/records/schemas/reading"

type AnswerHeadingProps = { answer: Answer }

/** For the header of a SpreadPanel. */
export function AnswerHeading({ answer }: AnswerHeadingProps) {
  const { t } = useTranslation()

  return (
    <View accessible className="items-center px-5 pt-3.5 pb-1">
      <Text variant="overline" tone="gold">
        {t("spreads.answer")}
      </Text>
      <Text variant="display" tone="onHero">
        {t(`spreads.answers.${answer}`)}
      </Text>
    </View>
  )
}
