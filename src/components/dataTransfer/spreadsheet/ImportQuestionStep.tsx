import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { EmptyState } from "@/components/ui/EmptyState"
import { ScrollScreen } from "@/components/ui/ScrollScreen"
import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import type { ImportChoices, ParseResult } from "@/lib/dataTransfer/spreadsheet/format/types"
import { useIsShortScreen } from "@/lib/theme/layout"

import { ImportHeader } from "./ImportHeader"
import { useImportQuestions } from "./useImportQuestions"

type ImportQuestionStepProps = { preview: ParseResult; onAnswer: (choices: ImportChoices) => void }

/** Asks for `preview.missingChoice`. */
export function ImportQuestionStep({ preview, onAnswer }: ImportQuestionStepProps) {
  const question = useImportQuestions(preview).find(
    ({ choice }) => choice === preview.missingChoice,
  )
  const isShortScreen = useIsShortScreen()
  if (!question) return null

  const { choice, icon, title, body, options } = question
  return (
    <ScrollScreen header={<ImportHeader />}>
      <EmptyState icon={isShortScreen ? undefined : icon} title={title} body={body}>
        <View className="flex-row flex-wrap justify-center gap-x-2">
          {options.map(({ value, label, description }) =>
            description ? (
              <Surface
                key={value}
                onPress={() => onAnswer({ [choice]: value })}
                className="mb-2 w-full items-center py-3"
              >
                <Text variant="heading" className="text-center">
                  {label}
                </Text>
                <Text variant="bodySmall" tone="muted" className="text-center">
                  {description}
                </Text>
              </Surface>
            ) : (
              <View key={value} className="min-w-18">
                <Chip label={label} onPress={() => onAnswer({ [choice]: value })} />
              </View>
            ),
          )}
        </View>
      </EmptyState>
    </ScrollScreen>
  )
}
