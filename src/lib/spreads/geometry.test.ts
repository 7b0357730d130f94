import dayjs from "dayjs"
import { range } from "es-toolkit/math/range"

import { i18n } from "@/lib/i18n/i18n"
import { LANGUAGES } from "@/lib/i18n/languages"
import type { LayoutPosition } from "@/lib/records/schemas/reading"
import { NOW } from "@test/factories"

import { computeGeometry } from "./geometry"
import type { Box } from "./labelGeometry"
import { createPreset, listPresets } from "./presets"
import { applyLabels, createTypeLayout } from "./readingLayout"
import { createGrid, createPosition, SHAPE_NAMES, SHAPES } from "./shapes"

const OPTIONS = { width: 322, maxHeight: 460, maxCardWidth: 100, fontSize: 11 }

function areOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  )
}

function hasOverlap(layout: LayoutPosition[]): boolean {
  const boxes = computeGeometry(layout, OPTIONS).positions.flatMap(({ box, label }) =>
    label ? [box, label.box] : [box],
  )
  return boxes.some((box, index) => boxes.slice(0, index).some(other => areOverlapping(box, other)))
}

it("centres a sideways card, with its sides swapped", () => {
  const { positions } = computeGeometry([createPosition(7, -3, { isSideways: true })], OPTIONS)

  expect(positions[0]?.box).toEqual({
    left: expect.closeTo(79),
    top: expect.closeTo(0),
    width: 164,
    height: 100,
  })
})

it("shrinks the cards of a tall layout to maxHeight", () => {
  expect(computeGeometry(createGrid(5, 1), OPTIONS).height).toBeCloseTo(460)
})

it.each(LANGUAGES)("overlaps no card or label of any preset in %s", language => {
  const presets = listPresets(dayjs(NOW), i18n.getFixedT(language))

  expect(
    presets.filter(preset => hasOverlap(preset.layout)).map(preset => preset.customTypeLabel),
  ).toEqual([])
})

it.each(SHAPE_NAMES)("overlaps no card of the shape %s", shape => {
  expect(range(1, 101).filter(count => hasOverlap(SHAPES[shape](count)))).toEqual([])
})

it.each(LANGUAGES)(
  "labels all of the year ahead in %s, whichever month it starts with",
  language => {
    const numberedMonths = range(12).filter(month => {
      const { layout } = createPreset(
        "yearAhead",
        dayjs(NOW).month(month),
        i18n.getFixedT(language),
      )
      return computeGeometry(layout, OPTIONS).positions.some(position => position.isNumbered)
    })

    expect(numberedMonths).toEqual([])
  },
)

it("numbers every position of a Celtic cross that is too narrow for most labels", () => {
  const { positions } = computeGeometry(createTypeLayout("celtic_cross", i18n.t), {
    ...OPTIONS,
    width: 150,
  })

  expect(positions.filter(({ label, isNumbered }) => !label && isNumbered)).toHaveLength(10)
})

it("numbers only the position whose label has no room", () => {
  const layout = applyLabels(createGrid(5), ["A", "B", "C", "D", "W".repeat(60)])

  expect(computeGeometry(layout, OPTIONS).positions.map(position => position.isNumbered)).toEqual([
    false,
    false,
    false,
    false,
    true,
  ])
})
