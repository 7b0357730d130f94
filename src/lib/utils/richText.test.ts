import {
  convertPlainTextToHtml,
  countVisibleCodePoints,
  extractPlainText,
  sanitizeRichText,
} from "./richText"

it.each([
  ["<html>\n<p>One</p>\n<p><b>Two</b></p>\n</html>", "<p>One</p><p><b>Two</b></p>"],
  ['<p onclick="x()">Hi <a href="https://example.com">there</a></p>', "<p>Hi there</p>"],
  ["<p><strong>a</strong><em>b</em><br/></p>", "<p><b>a</b><i>b</i><br></p>"],
  ["<h1>Title</h1>", "<p>Title</p>"],
  ["<p>&lt;script&gt; &amp; co</p>", "<p>&lt;script&gt; &amp; co</p>"],
  ["<p><b>open", "<p><b>open</b></p>"],
])("sanitizes %j to %j", (html, expected) => {
  expect(sanitizeRichText(html)).toBe(expected)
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

it("counts an entity and an emoji as one code point each", () => {
  expect(countVisibleCodePoints("<p>&amp;</p><p>🌙</p>")).toBe(2)
})

it("escapes plain text into paragraphs", () => {
  expect(convertPlainTextToHtml("a < b\r\n\r\nc")).toBe("<p>a &lt; b</p><p>c</p>")
})
