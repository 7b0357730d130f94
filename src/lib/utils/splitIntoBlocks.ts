import { Parser } from "htmlparser2"

const BLOCK_END_TAGS = new Set(["p", "br", "ul", "ol", "blockquote"])

/** Splits the result of `sanitizeRichText` into its top-level paragraphs, lists, quotes and breaks. */
export function splitIntoBlocks(html: string): string[] {
  const blocks: string[] = []
  let depth = 0
  let startIndex = 0
  const parser = new Parser({
    onopentagname: () => {
      depth++
    },
    onclosetag: tag => {
      depth--
      if (depth > 0 || !BLOCK_END_TAGS.has(tag)) return
      blocks.push(html.slice(startIndex, parser.endIndex + 1))
      startIndex = parser.endIndex + 1
    },
  })
  parser.end(html)
  return blocks
}
