import type { Rank } from "@/lib/cards/catalog/cardKeys"

import { buildCirclesPath, buildSparklesPath, mirrorPath } from "./scenePaths"
import type { Scene } from "../drawing/sceneShapes"

const HALO = {
  rays: { center: [0, -20], radius: 31 },
  landscape: buildCirclesPath([0, -20, 28]),
} as const
const ROBE = mirrorPath("M0,13Q5,11 7,5L23,11Q31,15 33,54L0,54")
const FACE = mirrorPath("M0,-24L10,-24Q11,-3 0,-1M4,-2.5L4.5,9")
const EYES_AND_NOSE = mirrorPath("M2.5,-16Q5,-14 7.5,-16M0,-10L1.2,-10.5")
const MOUTH = "M-2.4,-6.5Q0,-5 2.4,-6.5"
const SPARKLES = buildSparklesPath([-33, -44, 3], [33, -44, 3])

/** Busts, which leave room on the robe for the suit's emblem. */
export const COURT_SCENES: Partial<Record<Rank, Scene>> = {
  page: {
    ...HALO,
    subject:
      ROBE +
      FACE +
      mirrorPath("M10,-24Q16,-16 15,-6Q11,-3 7,-6Q10,-12 10,-24Z") +
      "M-11,-24C-24,-31 -8,-38 4,-35Q15,-32 11,-24ZM8,-33Q10,-46 25,-45Q21,-34 8,-33Z",
    lines:
      EYES_AND_NOSE +
      MOUTH +
      "M8,-33L20,-42M-13,-27H11.5" +
      mirrorPath("M0,13L9,17L13,7.5M22,26L23,54"),
    highlights: SPARKLES + buildCirclesPath([7, -31, 1.8]),
  },
  knight: {
    ...HALO,
    subject:
      ROBE +
      mirrorPath("M0,-33Q12,-32 12,-18L12,-2L7,1L7,5Q5,11 0,13") +
      "M0,-33C-4,-50 18,-52 25,-32Q20,-38 16,-38L18,-33Q8,-44 0,-33Z",
    lines:
      "M0,-33V-19M0,-14V5" +
      mirrorPath(
        "M0,5L7,1M0,-21L12,-23M4,-10L4,-3M8,-11L8,-5M19,9.5Q16,23 30,26M20,21Q20,30 31,32M23,29L24,54",
      ),
    highlights: SPARKLES + "M-9.5,-19L0,-17.5L9.5,-19V-16.5L0,-15L-9.5,-16.5Z",
  },
  queen: {
    ...HALO,
    subject:
      ROBE +
      FACE +
      mirrorPath(
        "M10,-24C20,-16 12,-4 21,10L7,5Q6,0 6,-4.5Q10,-10 10,-24ZM0,-24L11,-24L16,-36L9,-31L7.5,-39L3,-32L0,-42",
      ),
    lines: EYES_AND_NOSE + MOUTH + mirrorPath("M12,-14Q10,-2 14,7M24,12Q17,32 22,54"),
    highlights:
      SPARKLES +
      buildCirclesPath(
        [-16, -37, 1.4],
        [-7.5, -40, 1.4],
        [0, -43, 1.7],
        [7.5, -40, 1.4],
        [16, -37, 1.4],
        [0, -28, 1.4],
      ),
  },
  king: {
    ...HALO,
    subject:
      ROBE +
      mirrorPath(
        "M0,-24L10,-24L11.5,-10Q11,0 7,5Q5,11 0,13M0,-24L12,-24L12,-28C22,-40 8,-43 0,-38",
      ),
    lines:
      EYES_AND_NOSE +
      mirrorPath(
        "M0,-8Q5,-9 7,-3Q2,-3 0,-6M11,-13Q9,-8 5,-7M3.5,0L2.5,7M0,-28L12,-28M5,-28Q8,-35 6,-40M17,9L19,54M25,13L27,54",
      ),
    highlights:
      SPARKLES +
      buildSparklesPath(
        [0, -44, 5.5],
        [0, -33, 2.6],
        [-22, 22, 2],
        [22, 22, 2],
        [-22.5, 34, 2],
        [22.5, 34, 2],
        [-23, 46, 2],
        [23, 46, 2],
      ),
  },
}
