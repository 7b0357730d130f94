import type { Dayjs } from "dayjs"
import type { TFunction } from "i18next"

import type { LayoutPosition } from "@/lib/records/schemas/reading"

import { applyLabels, type ReadingSpread } from "./readingLayout"
import { createArc, createCircle, createCross, createGrid, createPosition, TABLEAU } from "./shapes"

/** In the order of the spread chooser. Each has its name and labels under `spreads.presets`. */
const PRESET_LAYOUTS = {
  situation: createGrid(3),
  mindBodySpirit: createLayout([-1.3, 0.7], [1.3, 0.7], [0, 0]),
  twoPaths: createLayout([0, 1.2], [-1.2, 0.6], [-2.4, 0], [1.2, 0.6], [2.4, 0]),
  relationship: createCross(5),
  newMoon: createArc(5),
  fullMoon: createCircle(6),
  horseshoe: createLayout([-2, 0], [-2, 2.2], [-1.3, 4.4], [0, 5], [1.3, 4.4], [2, 2.2], [2, 0]),
  weekAhead: createGrid(7),
  yearAhead: [createPosition(0, 0, { scale: 2.2 }), ...createCircle(12)],
  nineCardBox: createGrid(9),
  grandTableau: createGrid(TABLEAU.positionCount),
  grandTableauWithFooter: createGrid(TABLEAU.positionCount, 8),
}

export type PresetName = keyof typeof PRESET_LAYOUTS

function createLayout(...centers: [x: number, y: number][]): LayoutPosition[] {
  return centers.map(([x, y]) => createPosition(x, y))
}

/** `time` is that of the reading, from which the week ahead and the year ahead count. */
export function createPreset(name: PresetName, time: Dayjs, t: TFunction): ReadingSpread {
  const labels = t(`spreads.presets.${name}.labels`, { returnObjects: true })
  return {
    type: "custom",
    customTypeLabel: t(`spreads.presets.${name}.name`),
    layout: applyLabels(PRESET_LAYOUTS[name], orderLabels(name, labels, time)),
  }
}

export function listPresets(time: Dayjs, t: TFunction): ReadingSpread[] {
  return Object.keys(PRESET_LAYOUTS).map(name => createPreset(name as PresetName, time, t))
}

/** A day or month that is more than half over at `time` is not the first position, but the last. */
function orderLabels(name: PresetName, labels: string[], time: Dayjs): string[] {
  if (name === "weekAhead") return rotateList(labels, time.add(12, "hour").day())
  if (name !== "yearAhead") return labels
  return [...labels.slice(0, 1), ...rotateList(labels.slice(1), time.add(15, "day").month())]
}

function rotateList(items: string[], startIndex: number): string[] {
  return [...items.slice(startIndex), ...items.slice(0, startIndex)]
}
