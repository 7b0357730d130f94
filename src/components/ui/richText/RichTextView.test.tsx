import { render, screen } from "@testing-library/react-native"

import { RichTextView } from "./RichTextView"

it("shows only the text of a link", async () => {
  await render(<RichTextView html={'<p><a href="https://example.com">See</a> this</p>'} />)

  expect(screen.getByText("See this")).toBeOnTheScreen()
})

it("shows escaped markup as text", async () => {
  await render(<RichTextView html={"<p>&lt;b&gt; &amp; more</p>"} />)

  expect(screen.getByText("<b> & more")).toBeOnTheScreen()
})

it.each([
  ["ul", "•One•Two"],
  ["ol", "1.One2.Two"],
])("marks the items of <%s>", async (tag, expected) => {
  await render(<RichTextView html={`<${tag}><li>One</li><li>Two</li></${tag}>`} />)

  expect(screen.root).toHaveTextContent(expected)
})

it.each([
  ["<b>word</b>", { fontFamily: "Inter_700Bold" }],
  ["<i>word</i>", { fontFamily: "Inter_400Regular_Italic" }],
  ["<i><b>word</b></i>", { fontFamily: "Inter_700Bold_Italic" }],
  ["<u>word</u>", { textDecorationLine: "underline" }],
  ["<s>word</s>", { textDecorationLine: "line-through" }],
  ["<s><u>word</u></s>", { textDecorationLine: "underline line-through" }],
])("styles %s with %j", async (html, expectedStyle) => {
  await render(<RichTextView html={`<p>A ${html}</p>`} />)

  expect(screen.getByText("word")).toHaveStyle(expectedStyle)
})

it("renders each paragraph in its own view", async () => {
  await render(<RichTextView html={"<p>Line</p>".repeat(100)} />)

  expect(screen.getAllByText(/Line/)).toHaveLength(100)
})

it("renders more than 100 lines in one view, with their list markers", async () => {
  await render(<RichTextView html={`<ol>${"<li>Line</li>".repeat(101)}</ol>`} />)

  expect(screen.getByText(/Line/)).toHaveTextContent(/^1\. Line 2\. Line .* 101\. Line$/)
})
