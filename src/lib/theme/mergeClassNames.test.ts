import { mergeClassNames } from "./mergeClassNames"

it.each([
  ["rounded-surface", "rounded-panel"],
  ["font-body", "font-display"],
  ["text-foreground", "text-accent"],
])("replaces %s with %s", (earlier, later) => {
  expect(mergeClassNames(earlier, later)).toBe(later)
})

it("keeps a text size beside a text colour", () => {
  expect(mergeClassNames("text-[16px]", "text-accent")).toBe("text-[16px] text-accent")
})
