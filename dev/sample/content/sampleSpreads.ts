import type { SpreadContent } from "@/lib/records/schemas/spread"
import { applyLabels } from "@/lib/spreads/readingLayout"
import { createCross, createGrid } from "@/lib/spreads/shapes"

export const SAMPLE_SPREADS: { id: string; daysAgo: number; content: SpreadContent }[] = [
  {
    id: "7b0f4c1e-52a6-4d39-9c57-1e8a3f60b2d4",
    daysAgo: 40,
    content: {
      name: "Crossroads",
      layout: applyLabels(createCross(5), [
        "Where I am",
        "If I stay",
        "If I go",
        "The hope",
        "The root",
      ]),
      notes: null,
    },
  },
  {
    id: "c93d2a75-0e14-4b8f-a6d1-5f27b8e4c903",
    daysAgo: 54,
    content: {
      name: "Dream spread",
      layout: applyLabels(createGrid(4), [
        "The image",
        "The feeling",
        "The message",
        "By daylight",
      ]),
      notes: "Before breakfast",
    },
  },
]
