import {
  applyLabelList,
  applyShape,
  createDesign,
  movePosition,
  openLabelList,
  removePosition,
  resizeDesign,
  splitLabels,
  type SpreadDesign,
} from "./design"
import { applyLabels } from "./readingLayout"
import { createCross, createGrid } from "./shapes"

const ROW = createDesign(applyLabels(createGrid(3), ["A", "B", "C"]))

function formatLayout({ layout }: SpreadDesign): string[] {
  return layout.map(({ label, x, y }) => `${label ?? ""}@${x},${y}`)
}

it.each([
  ["Stay, Go; Wait", ["Stay", "Go", "Wait"]],
  ["Me, now\n\nYou\n\n", ["Me, now", "", "You"]],
  ["1. Root\r\n2) Stem\r\n- Leaf\r\n3 wishes", ["Root", "Stem", "Leaf", "3 wishes"]],
  ["1. Haus\n2. Haus", ["1. Haus", "2. Haus"]],
  ["- Option\n- Option", ["Option", "Option"]],
])("splits %j into labels", (text, expectedLabels) => {
  expect(splitLabels(text)).toEqual(expectedLabels)
})

it("arranges typed labels in a shape that was chosen first", () => {
  const design = applyLabelList(applyShape(createDesign(), "cross"), "A, B, C, D")

  expect(formatLayout(design)).toEqual(["A@0,0", "B@-1.6,0", "C@1.6,0", "D@0,-2.2"])
})

it("keeps unlabelled positions when the label list is edited", () => {
  expect(applyLabelList(openLabelList(createDesign(createCross(5))), "A").layout).toHaveLength(5)
})

it("snaps a moved position to the grid", () => {
  expect(formatLayout(movePosition(ROW, 1, 0.33, -1.95))).toEqual([
    "A@-1.2,0",
    "B@0.4,-2",
    "C@1.2,0",
  ])
})

it("moves no other position of a manual arrangement on removal and addition", () => {
  const design = resizeDesign(removePosition(movePosition(ROW, 1, 0, -2), 0), 3)

  expect(formatLayout(design)).toEqual(["B@0,-2", "C@1.2,0", "@0.6,2"])
})

it("restores the manual arrangement after other shapes were tried", () => {
  const design = applyShape(applyShape(movePosition(ROW, 1, 0, -2), "circle"), "arc")

  expect(formatLayout(applyShape(design, null))).toEqual(["A@-1.2,0", "B@0,-2", "C@1.2,0"])
})
