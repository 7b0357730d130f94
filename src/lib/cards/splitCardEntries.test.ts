import { splitCardEntries } from "./splitCardEntries"

it.each([", ", ";", " / ", "+", "\n", "\r\n", "\t", " | "])("splits at %j", separator => {
  expect(splitCardEntries(`AoW${separator}sun rx${separator}`)).toEqual([
    { position: null, text: "AoW" },
    { position: null, text: "sun rx" },
  ])
})

it("reads the position before a colon", () => {
  expect(splitCardEntries("Hopes/Fears: Moon / Outcome: 6w")).toEqual([
    { position: "Hopes/Fears", text: "Moon" },
    { position: "Outcome", text: "6w" },
  ])
})

it.each([
  ["Sun (bright, warm), Moon", ["Sun (bright, warm)", "Moon"]],
  ["“Body, Mind, Spirit”, Moon", ["Body, Mind, Spirit", "Moon"]],
  ["1. Sun\n2) Moon\n- Star", ["Sun", "Moon", "Star"]],
  [" , ", []],
])("splits %j into %j", (line, expected) => {
  expect(splitCardEntries(line).map(entry => entry.text)).toEqual(expected)
})
