import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { parseOutcomeNotes } from "@/lib/records/outcomeNotes"
import { useDateFormatter } from "@/lib/time/useDateFormatter"
import { capitalizeText } from "@/lib/utils/text"

type OutcomeNoteListProps = { outcome: string | null }

export function OutcomeNoteList({ outcome }: OutcomeNoteListProps) {
  const { formatRelativeDate } = useDateFormatter()

  return parseOutcomeNotes(outcome).map(({ date, text }, index) => (
    <View key={index} className="gap-0.5">
      {date !== null && (
        <Text variant="caption" tone="accent">
          {capitalizeText(formatRelativeDate(date))}
        </Text>
      )}
      <Text selectable>{text}</Text>
    </View>
  ))
}
