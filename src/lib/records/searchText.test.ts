import { buildSearchText, capitalizeInitials } from "./searchText"

it.each([
  ["Well, then…  (go)!", " well then go "],
  ["One.\n\n- Two", " one  two "],
  ["L’Âme\nsœur", " lame  soeur  l ame "],
  ["50%月亮🌕", " 50 % 月 亮 🌕 "],
  ["?!\n", ""],
])("builds the search text of %j", (text, expected) => {
  expect(buildSearchText(text)).toBe(expected)
})

it("capitalizes the initials of a text that spans many chunks", () => {
  expect(capitalizeInitials(" a🌕b".repeat(100_000))).toBe(" A🌕b".repeat(100_000))
})
