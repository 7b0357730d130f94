import { Text as NativeText } from "react-native"

import { splitBySearchMatches } from "@/lib/journal/excerpt"

type HighlightedTextProps = { text: string; searchText: string }

/** Goes inside a `Text`, whose font the matches inherit. */
export function HighlightedText({ text, searchText }: HighlightedTextProps) {
  return splitBySearchMatches(text, searchText).map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} className="bg-gold/60 text-foreground dark:bg-gold/30">
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  )
}
