import type { TextStyle } from "react-native"
import type { HtmlStyle } from "react-native-enriched-html"

import { useColorToken } from "@/lib/theme/colorTokens"
import type { FONT_ASSETS } from "@/lib/theme/fonts"

const FONT_FAMILY: keyof typeof FONT_ASSETS = "Inter_400Regular"

type RichTextStyles = {
  textStyle: Pick<TextStyle, "color" | "fontFamily" | "fontSize" | "lineHeight">
  htmlStyle: Pick<HtmlStyle, "blockquote" | "ul" | "ol">
}

export function useRichTextStyles(): RichTextStyles {
  const color = useColorToken("foreground")
  const mutedColor = useColorToken("foreground-muted")
  const accentColor = useColorToken("accent")

  return {
    textStyle: { color, fontFamily: FONT_FAMILY, fontSize: 16, lineHeight: 24 },
    htmlStyle: {
      blockquote: { color: mutedColor, borderColor: accentColor, borderWidth: 2, gapWidth: 12 },
      ul: { bulletColor: accentColor, bulletSize: 5, marginLeft: 8, gapWidth: 12 },
      ol: { markerColor: accentColor, marginLeft: 8, gapWidth: 8 },
    },
  }
}
