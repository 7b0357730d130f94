import * as fc from "fast-check"

import {
  convertPlainTextToHtml,
  countVisibleCodePoints,
  extractPlainText,
  sanitizeRichText,
} from "./richText"

it.each([
  ["<html>\n<p>One</p>\n<p><b>Two</b></p>\n</html>", "<p>One</p><p><b>Two</b></p>"],
  ['<p onclick="x()">Hi <a href="https://example.com">there</a></p>', "<p>Hi there</p>"],
  ["<p><strong>a</strong><em>b</em><br/></p>", "<p><b>a</b><i>b</i></p>"],
  ["<h1>Title</h1>", "<p>Title</p>"],
  ["<p>&lt;script&gt; &amp; co</p>", "<p>&lt;script&gt; &amp; co</p>"],
  ["<p><b>open", "<p><b>open</b></p>"],
  ["<p>a<br>b</p>", "<p>a</p><p>b</p>"],
  ["<p><b>a<br><br>b</b></p>", "<p><b>a</b></p><br><p><b>b</b></p>"],
  ["two <i>loose</i> words", "<p>two <i>loose</i> words</p>"],
  ["<blockquote>a b</blockquote>c", "<blockquote><p>a b</p></blockquote><p>c</p>"],
  ["<ul>\n  <li>\n<p>a<br>b</p></li></ul>", "<ul><li>a</li><li>b</li></ul>"],
  ["<b><p>a</p><p>b</p></b>", "<p><b>a</b></p><p><b>b</b></p>"],
])("sanitizes %j to %j", (html, expected) => {
  expect(sanitizeRichText(html)).toBe(expected)
})

it.each([
  "<p> <b>a <i>b</i></b> <u>c</u></p><br><p></p>",
  "<ol><li>a</li><li></li></ol><ol><li>b</li></ol>",
  "<blockquote><p>a</p><br><p>b</p></blockquote>",
])("leaves the editors' own markup %j unchanged", html => {
  expect(sanitizeRichText(html)).toBe(html)
})

describe("any sequence of tags and text", () => {
  const tags = ["p", "br", "b", "i", "ul", "ol", "li", "blockquote", "div", "h1"]
  const tokens = [...tags.flatMap(tag => [`<${tag}>`, `</${tag}>`]), "x", "y z", " "]
  const htmlArbitrary = fc.string({ unit: fc.constantFrom(...tokens), size: "medium" })

  it("keeps its letters in order", async () => {
    await fc.assert(
      fc.property(htmlArbitrary, html => {
        expect(sanitizeRichText(html).match(/[xyz]/g)).toEqual(html.match(/[xyz]/g))
      }),
    )
  })

  it("is unchanged by a second pass", async () => {
    await fc.assert(
      fc.property(htmlArbitrary.map(sanitizeRichText), html => {
        expect(sanitizeRichText(html)).toBe(html)
      }),
    )
  })
})

it.each(["<p></p>", "<ul><li> </li></ul>", "<p>&nbsp;<br></p>"])(
  "treats %j as no interpretation",
  html => {
    expect(sanitizeRichText(html)).toBe("")
  },
)

it("extracts one line for each block", () => {
  expect(extractPlainText("<p>A <b>bo</b>ld one</p><br><ul><li>Two</li></ul>")).toBe(
    "A bold one\nTwo",
  )
})

it("decodes escaped text once, and keeps it as text", () => {
  expect(extractPlainText("<p>&lt;b&gt; &amp;lt; &amp;</p>")).toBe("<b> &lt; &")
})

it("counts an entity and an emoji as one code point each", () => {
  expect(countVisibleCodePoints("<p>&amp;</p><p>🌙</p>")).toBe(2)
})

it("escapes plain text into paragraphs", () => {
  expect(convertPlainTextToHtml("a < b\r\n\r\nc")).toBe("<p>a &lt; b</p><p>c</p>")
})
