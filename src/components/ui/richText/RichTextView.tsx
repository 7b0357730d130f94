import { View } from "react-native"
import { EnrichedText } from "react-native-enriched-html"

import { extractPlainText, sanitizeRichText, wrapHtml } from "@/lib/utils/richText"
import { splitIntoBlocks } from "@/lib/utils/splitIntoBlocks"

import { useRichTextStyles } from "./useRichTextStyles"

/** Limits the number of native views. A text with more blocks is shown in one. */
const MAX_VIEW_COUNT = 100

type RichTextViewProps = { html: string }

/** Sanitizes `html`, so that no stored value can show a link or load a remote image. */
export function RichTextView({ html }: RichTextViewProps) {
  const { textStyle, htmlStyle } = useRichTextStyles()
  const sanitizedHtml = sanitizeRichText(html)
  // EnrichedText has no paragraph spacing on either platform, so each block gets its own view.
  const blocks = splitIntoBlocks(sanitizedHtml)
  const fragments = blocks.length <= MAX_VIEW_COUNT ? blocks : [sanitizedHtml]

  return (
    <View className="gap-2.5">
      {fragments.map((fragment, index) =>
        extractPlainText(fragment) === "" ? (
          <View key={index} className="h-1" />
        ) : (
          <EnrichedText key={index} selectable style={textStyle} htmlStyle={htmlStyle}>
            {wrapHtml(fragment)}
          </EnrichedText>
        ),
      )}
    </View>
  )
}
