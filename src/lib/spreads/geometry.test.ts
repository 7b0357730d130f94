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
/** The diagram's widths on screens of 320, 360 and 390 points. */
const LANGUAGE_WIDTH_PAIRS = LANGUAGES.flatMap(language =>
  [252, 292, 322].map(width => [language, width] as const),
)

function areOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  )
}

function hasOverlap(layout: LayoutPosition[], width = OPTIONS.width): boolean {
  const boxes = computeGeometry(layout, { ...OPTIONS, width }).positions.flatMap(
    ({ box, label }) => (label ? [box, label.box] : [box]),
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

it.each(LANGUAGE_WIDTH_PAIRS)(
  "overlaps no card or label of any preset in %s at width %i",
  (language, width) => {
    const presets = listPresets(dayjs(NOW), i18n.getFixedT(language))

    expect(
      presets
        .filter(preset => hasOverlap(preset.layout, width))
        .map(preset => preset.customTypeLabel),
    ).toEqual([])
  },
)

it.each(SHAPE_NAMES)("overlaps no card of the shape %s", shape => {
  expect(range(1, 101).filter(count => hasOverlap(SHAPES[shape](count)))).toEqual([])
})

it.each(LANGUAGE_WIDTH_PAIRS)(
  "labels all of the year ahead without overlap in %s at width %i, from any month",
  (language, width) => {
    const failingMonths = range(12).filter(month => {
      const { layout } = createPreset(
        "yearAhead",
        dayjs(NOW).month(month),
        i18n.getFixedT(language),
      )
      const { positions } = computeGeometry(layout, { ...OPTIONS, width })
      return positions.some(position => position.isNumbered) || hasOverlap(layout, width)
    })

    expect(failingMonths).toEqual([])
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

it.each([252, 292, 322])("reserves the 58 points that “September” measures at width %i", width => {
  const labelWidths = range(12).flatMap(month => {
    const { layout } = createPreset("yearAhead", dayjs(NOW).month(month), i18n.t)
    const { positions } = computeGeometry(layout, { ...OPTIONS, width })
    return positions.flatMap(({ label }) => (label?.text === "September" ? label.box.width : []))
  })

  expect(labelWidths.filter(labelWidth => labelWidth >= 58)).toHaveLength(12)
})

it.each(LANGUAGES)("labels all of the horseshoe in %s at width 252", language => {
  const { layout } = createPreset("horseshoe", dayjs(NOW), i18n.getFixedT(language))
  const { positions } = computeGeometry(layout, { ...OPTIONS, width: 252 })

  expect(positions.filter(position => position.label)).toHaveLength(7)
})
