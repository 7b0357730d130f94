import { render, screen } from "@testing-library/react-native"

import { RichTextView } from "./RichTextView"

/** The `text` prop of each native view. */
async function renderTexts(html: string): Promise<string[]> {
  await render(<RichTextView html={html} />)
  return screen.container.queryAll(({ props }) => "text" in props).map(({ props }) => props.text)
}

it("passes the native view an <html> element without links or images", async () => {
  const html = '<p><a href="https://example.com">See</a><img src="a.png"> <b>this</b></p>'

  expect(await renderTexts(html)).toEqual(["<html><p>See <b>this</b></p></html>"])
})

it("renders each paragraph in its own view", async () => {
  expect(await renderTexts("<p>One</p><br><p>Two</p>")).toEqual([
    "<html><p>One</p></html>",
    "<html><p>Two</p></html>",
  ])
})

it("renders more than 100 paragraphs in one view", async () => {
  expect(await renderTexts("<p>Line</p>".repeat(101))).toHaveLength(1)
})
