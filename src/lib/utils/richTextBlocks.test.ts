import * as fc from "fast-check"

import { extractPlainText, sanitizeRichText } from "./richText"
import { parseTextBlocks } from "./richTextBlocks"

const TAGS = ["p", "ul", "ol", "li", "blockquote", "b", "i", "u", "s", "h1", "a"]
const FRAGMENTS = [
  ...TAGS.flatMap(tag => [`<${tag}>`, `</${tag}>`]),
  "<br>",
  "one",
  " ",
  "&lt;p&gt;",
]

function listLines(html: string): string[] {
  return parseTextBlocks(html)
    .flatMap(block => block.lines)
    .map(spans => spans.map(span => span.text).join(""))
}

it("returns one block for each top-level element", () => {
  const html = "<p>a</p><br><ol><li>b</li><li>c</li></ol><blockquote><p>d</p></blockquote>"

  expect(parseTextBlocks(html).map(block => block.tag)).toEqual(["p", "br", "ol", "blockquote"])
})

it("gives each span all of its enclosing inline tags", () => {
  const [block] = parseTextBlocks("<p>a<b>b<i>c</i></b>d</p>")

  expect(block?.lines[0]?.map(span => span.tags)).toEqual([[], ["b"], ["b", "i"], []])
})

it("keeps a blank line inside a quote", () => {
  expect(listLines("<blockquote><p>a</p><br><p>b</p></blockquote>")).toEqual(["a", "", "b"])
})

it("keeps every line of any sanitized text", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...FRAGMENTS), { size: "medium" }), fragments => {
      const html = sanitizeRichText(fragments.join(""))

      const visibleLines = listLines(html).filter(line => line.trim() !== "")

      expect(visibleLines.join("\n")).toBe(extractPlainText(html))
    }),
    { numRuns: 1_000 },
  )
})
