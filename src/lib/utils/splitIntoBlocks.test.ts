import { splitIntoBlocks } from "./splitIntoBlocks"

it.each([
  ["paragraphs", ["<p>One &amp; 🌙</p>", "<p><b>Two</b></p>"]],
  ["a blank line", ["<p>One</p>", "<br>", "<p>Two</p>"]],
  ["a list and a quote", ["<ol><li>A</li><li>B</li></ol>", "<blockquote><p>C</p></blockquote>"]],
  ["an empty string", []],
])("splits %s at the top level only", (_name, expectedBlocks) => {
  expect(splitIntoBlocks(expectedBlocks.join(""))).toEqual(expectedBlocks)
})
