import { Text as NativeText } from "react-native"

import { splitByMatches } from "@/lib/journal/search/highlight"

const VARIANT_CLASSES = { title: "text-accent underline", body: "font-body-semibold text-accent" }

type HighlightedTextProps = {
  text: string
  patterns: string[]
  variant: keyof typeof VARIANT_CLASSES
}

/** Goes inside a `Text`, whose size the matches inherit. */
export function HighlightedText({ text, patterns, variant }: HighlightedTextProps) {
  return splitByMatches(text, patterns).map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} className={VARIANT_CLASSES[variant]}>
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  )
}
