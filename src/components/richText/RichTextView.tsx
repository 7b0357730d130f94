import { EnrichedText } from "react-native-enriched-html"

import { sanitizeRichText } from "@/lib/text/richText"

import { useRichTextStyles } from "./useRichTextStyles"
import { wrapHtml } from "./wrapHtml"

type RichTextViewProps = { html: string }

/** Sanitizes `html`, so that no stored value can show a link or load a remote image. */
export function RichTextView({ html }: RichTextViewProps) {
  const { textStyle, htmlStyle } = useRichTextStyles()

  return (
    <EnrichedText selectable style={textStyle} htmlStyle={htmlStyle}>
      {wrapHtml(sanitizeRichText(html))}
    </EnrichedText>
  )
}
