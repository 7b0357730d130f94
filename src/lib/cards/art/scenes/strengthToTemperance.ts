import {
  buildDottedRingPath,
  buildRaysPath,
  buildStarPath,
  formatPolarPoint,
  repeatPath,
  type Point,
} from "@/lib/theme/paths"

import {
  buildCirclesPath,
  buildSparklesPath,
  buildWavesPath,
  CLOUDS,
  copyPath,
  DROP,
  FLOOR,
  HILLS,
  LEMNISCATE,
  mirrorPath,
} from "./scenePaths"
import type { Scene } from "../drawing/sceneShapes"

const MANE_CENTER: Point = [0, 3]
const MANE_POINT_COUNT = 14
const MANE =
  `M${formatPolarPoint(24, 0, MANE_CENTER)}` +
  repeatPath(MANE_POINT_COUNT, index => {
    const formatPoint = (radius: number, offset: number): string =>
      formatPolarPoint(radius, (index + offset) / MANE_POINT_COUNT, MANE_CENTER)
    return `Q${formatPoint(29, 0.05)} ${formatPoint(32, 0.5)}Q${formatPoint(29, 0.95)} ${formatPoint(24, 1)}`
  })
const LEAF = "q-4,5 0,10q4,-5 0,-10z"

export const STRENGTH_TO_TEMPERANCE_SCENES = {
  strength: {
    rays: { center: MANE_CENTER, radius: 34 },
    landscape: HILLS,
    subject: copyPath(LEMNISCATE, [0, -42]) + MANE,
    lines: mirrorPath(
      "M0,-12Q5,-15 9,-13C14,-19 20,-12 15,-7Q18,6 9,15Q6,23 0,23" +
        "M0,11L0,13Q5,18 9,12M4,-2L3.5,6M4,-2Q7,-6 12,-4M11,-12Q14,-14 14,-10M3,17Q1.5,18 0,18",
    ),
    highlights:
      mirrorPath("M5,-2Q8,-4.5 11,-3.5Q9,1 5,-2Z") +
      "M-4.5,6.5H4.5L0,11.5Z" +
      buildSparklesPath([-31, -38, 3], [31, -38, 3]),
  },
  the_hermit: {
    rays: { center: [-3, -8], radius: 25 },
    landscape:
      "M-42,46L-29,33L-20,41L2,25L16,37L28,36L42,46V54H-42Z" + buildCirclesPath([-3, -8, 22]),
    subject: "M-15,-19L-7,-28H1L9,-19ZM-13,-19H7L5,6H-11ZM-14,6H8V10H-14Z",
    lines:
      "M28,46L26,-36C26,-52 -3,-52 -3,-38M29.5,46L27.5,-36C27,-54 -4,-53 -3,-38V-34" +
      buildCirclesPath([-3, -31, 3]) +
      "M2,25L-1,35L4,41L1,50M-29,33L-30,42L-26,47",
    highlights:
      buildStarPath(6, [7.5, 4.2], [-3, -7]) +
      buildSparklesPath([-31, -42, 3.4], [-33, 16, 2.4], [35, -12, 2]),
  },
  wheel_of_fortune: {
    rays: { center: [0, -6], radius: 35 },
    landscape: CLOUDS,
    subject:
      buildCirclesPath([0, -6, 28], [0, -6, 20], [0, -6, 8]) +
      buildRaysPath(8, 8, () => 20, [0, -6]) +
      buildRaysPath(8, 28, () => 34, [0, -6]),
    lines: buildDottedRingPath(32, 14, [0, -6]) + buildDottedRingPath(64, 31, [0, -6]),
    highlights:
      buildStarPath(8, [6, 2.8], [0, -6]) +
      buildSparklesPath(
        [0, -30, 3.2],
        [24, -6, 3.2],
        [0, 18, 3.2],
        [-24, -6, 3.2],
        [-32, -44, 3.6],
        [32, -44, 3.6],
      ) +
      buildCirclesPath([17, -23, 1.4], [17, 11, 1.4], [-17, 11, 1.4], [-17, -23, 1.4]),
  },
  justice: {
    rays: { center: [0, -20], radius: 12 },
    landscape: FLOOR,
    subject:
      "M0,-48L3.5,-40V22H-3.5V-40ZM-12,22H12V25.5H-12ZM-1.8,25.5H1.8V36H-1.8Z" +
      mirrorPath("M3.5,-22Q14,-26 25,-21Q14,-23 3.5,-18ZM13,7L37,7C34,17 16,17 13,7Z"),
    lines: "M0,-40V22" + mirrorPath("M13,7L25,-21L37,7M25,-21L25,7"),
    highlights:
      buildCirclesPath([0, -20, 2.6], [0, 38.5, 3], [-25, -21, 1.8], [25, -21, 1.8]) +
      buildSparklesPath([-25, -40, 3.4], [25, -40, 3.4]),
  },
  the_hanged_man: {
    rays: { center: [0, 4], radius: 28 },
    landscape: HILLS + buildCirclesPath([0, 4, 25]),
    subject:
      "M-36,-45Q0,-48 36,-45V-40Q0,-43 -36,-40ZM0,-41V-18M-14,-18H14V-14H-14ZM-14,22H14V26H-14Z" +
      "M-11,-14H11C11,-2 2,0 2,4C2,8 11,10 11,22H-11C-11,10 -2,8 -2,4C-2,0 -11,-2 -11,-14Z",
    lines:
      "M0,3V16M-2,-47V-41M2,-47V-41" + mirrorPath(copyPath(LEAF, [31, -40], [22, -41], [31, -30])),
    highlights:
      "M-7,-7H7Q5,-2 0,2Q-5,-2 -7,-7ZM-8.5,20.5Q0,9 8.5,20.5Z" +
      buildSparklesPath([-12, -30, 2.4], [12, -30, 2.4]),
  },
  death: {
    rays: { center: [0, 40], radius: 13 },
    landscape:
      "M-42,40H42V54H-42Z" +
      mirrorPath("M24,40L25,22L23,22L23,17L26,17L26,19L30,19L30,17L33,17L33,22L31,22L32,40Z"),
    subject: mirrorPath("M0,-42C14,-42 21,-33 21,-22Q21,-15 18,-11Q21,-3 12,-1L11,8Q6,12 0,12"),
    lines:
      mirrorPath(
        "M4,-17C4,-25 16,-25 15,-16C14,-10 4,-10 4,-17ZM3.5,4L3.5,11M7.5,3L7.5,10M0,4Q6,4 11,2",
      ) + "M0,4V12M-14,44H14M-9,47.5H9M-4,51H4",
    highlights:
      "M0,-11L3.2,-3.5L0,-4.5L-3.2,-3.5ZM-10,40A10 10 0 0 1 10,40Z" +
      buildSparklesPath(
        [0, -32, 4.4],
        [-9.5, -17, 2.6],
        [9.5, -17, 2.6],
        [-32, -40, 3],
        [32, -8, 2.4],
      ),
  },
  temperance: {
    rays: { center: [24, -36], radius: 11 },
    landscape: "M-42,36H42V54H-42ZM-42,36L-31,21L-24,29L-19,25L-9,36Z",
    subject:
      "M-4,-39L-13,-19C-24,-24 -27,-30 -24,-35L-31,-38L-35,-35L-30,-47L-30,-41L-23,-38C-20,-44 -13,-43 -4,-39Z" +
      "M3,8H27C27,19 23,24 16.5,25V31L22,36H8L13.5,31V25C7,24 3,19 3,8Z",
    lines:
      "M-8,-29C12,-24 2,-6 19,8M-9.5,-26C8,-20 -1,-5 15,8M-11,-23C4,-17 -4,-4 11,8M4,12H26M-7.5,-40L-16,-21" +
      buildWavesPath(42, 2) +
      buildDottedRingPath(24, 8.5, [24, -36]) +
      "M-25,-5L-17,9H-33Z",
    highlights: buildCirclesPath([24, -36, 5.5]) + copyPath(DROP, [-25, 1], [18, -12], [25, -4]),
  },
} satisfies Record<string, Scene>
