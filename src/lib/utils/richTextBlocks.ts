import { unescapeHtml } from "./richText"

const BLOCK_PATTERN = /<(p|ul|ol|blockquote)>.*?<\/\1>|<br>/gs
const LINE_PATTERN = /<(p|li)>(.*?)<\/\1>|<br>/gs
const TOKEN_PATTERN = /<(\/?)(\w+)>|[^<]+/g

/** `tags` are the inline elements around `text`, such as "b" and "i". */
export type TextSpan = { text: string; tags: string[] }

/** `tag` is "p", "ul", "ol", "blockquote" or "br". A blank line has no spans. */
export type TextBlock = { tag: string; lines: TextSpan[][] }

/** `html` is sanitized. Its tags are bare and its blocks never nest, so it needs no parser. */
export function parseTextBlocks(html: string): TextBlock[] {
  return Array.from(html.matchAll(BLOCK_PATTERN), ([blockHtml, tag = "br"]) => ({
    tag,
    lines: Array.from(blockHtml.matchAll(LINE_PATTERN), ([, , lineHtml = ""]) =>
      parseSpans(lineHtml),
    ),
  }))
}

function parseSpans(lineHtml: string): TextSpan[] {
  const spans: TextSpan[] = []
  const openTags: string[] = []
  for (const [token, closingSlash, tag] of lineHtml.matchAll(TOKEN_PATTERN)) {
    if (!tag) spans.push({ text: unescapeHtml(token), tags: [...openTags] })
    else if (closingSlash) openTags.pop()
    else openTags.push(tag)
  }
  return spans
}
