import { sumBy } from "es-toolkit/math/sumBy"
import type { ReactNode } from "react"
import { Text as NativeText, View, type TextStyle } from "react-native"

import type { FONT_ASSETS } from "@/lib/theme/fonts"
import { sanitizeRichText } from "@/lib/utils/richText"
import { parseTextBlocks, type TextBlock, type TextSpan } from "@/lib/utils/richTextBlocks"

import { Text } from "../Text"

/** Limits the number of native views. A text with more lines is shown in one. */
const MAX_LINE_COUNT = 100
const LINE_BREAK: TextSpan = { text: "\n", tags: [] }

type RichTextViewProps = { html: string }

/** Ordinary text views, because iOS measures each EnrichedText synchronously on its main thread. */
export function RichTextView({ html }: RichTextViewProps) {
  const blocks = parseTextBlocks(sanitizeRichText(html))
  if (sumBy(blocks, block => block.lines.length) > MAX_LINE_COUNT) {
    return <Text selectable>{renderLines(blocks.flatMap(listMarkedLines))}</Text>
  }
  return <View className="gap-2.5">{blocks.map(renderBlock)}</View>
}

function renderBlock({ tag, lines }: TextBlock, blockIndex: number): ReactNode {
  if (lines.flat().length === 0) return <View key={blockIndex} className="h-1" />
  if (tag === "p") {
    return (
      <Text key={blockIndex} selectable>
        {renderLines(lines)}
      </Text>
    )
  }
  if (tag === "blockquote") {
    return (
      <View key={blockIndex} className="border-l-2 border-accent pl-3">
        <Text selectable tone="muted">
          {renderLines(lines)}
        </Text>
      </View>
    )
  }
  return (
    <View key={blockIndex} role="list">
      {lines.map((spans, index) => (
        <View key={index} role="listitem" className="flex-row gap-1">
          <Text aria-hidden={tag === "ul"} tone="accent" className="min-w-6 text-center">
            {getMarker(tag, index)}
          </Text>
          <Text selectable className="flex-1">
            {spans.map(renderSpan)}
          </Text>
        </View>
      ))}
    </View>
  )
}

function getMarker(listTag: string, index: number): string {
  return listTag === "ul" ? "•" : `${index + 1}.`
}

function listMarkedLines({ tag, lines }: TextBlock): TextSpan[][] {
  if (tag !== "ul" && tag !== "ol") return lines
  return lines.map((spans, index) => [{ text: `${getMarker(tag, index)} `, tags: [] }, ...spans])
}

function renderLines(lines: TextSpan[][]): ReactNode {
  return lines
    .flatMap((spans, index) => (index > 0 ? [LINE_BREAK, ...spans] : spans))
    .map(renderSpan)
}

function renderSpan({ text, tags }: TextSpan, index: number): ReactNode {
  if (tags.length === 0) return text
  const style = { fontFamily: getFontFamily(tags), textDecorationLine: getDecoration(tags) }
  return (
    <NativeText key={index} style={style}>
      {text}
    </NativeText>
  )
}

function getFontFamily(tags: string[]): keyof typeof FONT_ASSETS {
  const family = tags.includes("b") ? "Inter_700Bold" : "Inter_400Regular"
  return tags.includes("i") ? `${family}_Italic` : family
}

function getDecoration(tags: string[]): TextStyle["textDecorationLine"] {
  if (tags.includes("u")) return tags.includes("s") ? "underline line-through" : "underline"
  return tags.includes("s") ? "line-through" : "none"
}
