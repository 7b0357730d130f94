import { mergeTags, suggestLabels } from "./tags"

it.each([
  ["new job, home,", ["work", "new job", "home"]],
  ["#home #garden", ["work", "home", "garden"]],
  ["WÖRK", ["work"]],
  ["reves", ["work", "Rêves"]],
  [" # , ", ["work"]],
])("merges the input %j into the tags", (input, expectedTags) => {
  expect(mergeTags(["work"], input, ["Rêves"])).toEqual(expectedTags)
})

it("suggests the unselected labels that contain the input", () => {
  expect(suggestLabels(["Homework", "love", "Work"], "#wor", ["work"])).toEqual(["Homework"])
})
