import dayjs from "dayjs"
import { countBy } from "es-toolkit/array/countBy"

import { i18n } from "@/lib/i18n/i18n"
import { LANGUAGES } from "@/lib/i18n/languages"
import { spreadContentSchema } from "@/lib/records/schemas/spread"
import { NOW } from "@test/factories"

import { createPreset, listPresets } from "./presets"

it.each(LANGUAGES)("has valid presets in %s, all labelled except the two tableaus", language => {
  const labelCounts = listPresets(dayjs(NOW), i18n.getFixedT(language))
    .map(({ customTypeLabel, layout }) =>
      spreadContentSchema.parse({ name: customTypeLabel, layout }),
    )
    .map(({ layout }) => layout.filter(position => position.label).length)

  expect(labelCounts).toEqual([3, 3, 5, 5, 5, 6, 7, 7, 13, 9, 0, 0])
})

it.each([
  ["grandTableau", [9, 9, 9, 9]],
  ["grandTableauWithFooter", [8, 8, 8, 8, 4]],
] as const)("lays out %s in rows of %j", (name, expectedLengths) => {
  const { layout } = createPreset(name, dayjs(NOW), i18n.t)

  expect(Object.values(countBy(layout, position => position.y))).toEqual(expectedLengths)
})

it.each([
  ["yearAhead", "2027-06-10T10:00", 1, "June"],
  ["yearAhead", "2026-12-31T22:00", 1, "January"],
  ["weekAhead", "2027-01-11T08:00", 0, "Monday"],
  ["weekAhead", "2027-01-10T20:00", 0, "Monday"],
] as const)("labels %s at %s, at index %i, as %s", (name, time, index, expectedLabel) => {
  expect(createPreset(name, dayjs(time), i18n.t).layout[index]?.label).toBe(expectedLabel)
})
