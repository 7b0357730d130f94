import { buildDottedRingPath, buildStarPath, formatPolarPoint, repeatPath } from "@/lib/theme/paths"

import {
  buildCirclesPath,
  buildSparklesPath,
  buildWavesPath,
  copyPath,
  DROP,
  mirrorPath,
  MOUNTAINS,
} from "./scenePaths"
import type { Scene } from "../drawing/sceneShapes"

const WREATH_SEGMENT_COUNT = 18
const WREATH = repeatPath(WREATH_SEGMENT_COUNT, index => {
  const formatPoint = (radius: number, offset: number): string =>
    formatPolarPoint(radius, (index + offset) / WREATH_SEGMENT_COUNT)
  const base = formatPoint(30, 0)
  return (
    `M${base}Q${formatPoint(37, 0.2)} ${formatPoint(36, 0.95)}Q${formatPoint(31, 0.7)} ${base}` +
    `Q${formatPoint(23, 0.2)} ${formatPoint(24, 1)}Q${formatPoint(29, 0.75)} ${base}`
  )
})
const CHAIN_LINK = "c2,-3 8,0 6,3c-2,3 -8,0 -6,-3z"

export const DEVIL_TO_WORLD_SCENES = {
  the_devil: {
    rays: { center: [0, -10], radius: 28 },
    landscape: mirrorPath(
      "M0,38Q2,46 7,48Q13,44 12,37Q20,42 20,48Q28,44 26,36Q34,40 34,46Q41,41 42,32L42,54L0,54",
    ),
    subject: mirrorPath(
      "M0,-21L10,-20Q14,-10 11,-2L6,12L4,14Q4,21 0,27" +
        "M4,-21C6,-42 24,-50 35,-36C24,-42 14,-36 10,-20Z" +
        "M12,-16Q22,-20 30,-12Q20,-7 12.5,-10Z",
    ),
    lines: mirrorPath(
      "M3,-5L2.5,7L0,10L0,13L4,14M7,-29L12,-26M11,-36L15,-32M17,-41L20,-36M15,-13L24,-13" +
        copyPath(CHAIN_LINK, [8, 19], [13.5, 22], [19, 25], [24.5, 28]),
    ),
    highlights:
      mirrorPath("M4,-7L10,-11Q9,-5 4,-7Z") +
      buildSparklesPath([0, -42, 5], [-32, 6, 2.6], [32, 6, 2.6]),
  },
  the_tower: {
    rays: { center: [2, -24], radius: 14 },
    landscape: "M-42,50L-30,43L-24,45L-16,35H16L23,44L30,42L42,50V54H-42Z",
    subject:
      "M-13,35L-10,-12L-14,-16V-25H-8V-21H-3V-25H3V-21H8V-25H14V-16L10,-12L13,35Z" +
      "M-25,-29L-34,-37L-27,-37L-27,-45L-21,-41L-17,-47L-14,-35Z",
    lines:
      "M-10,-12H10M3,-21L-1,-14L4,-8M-11,8H-4M4,14H11.5M-12,20H-6M5,2H10.5M-5,35V28a5 5 0 0 1 10,0V35M-16,35L-12,44L-16,51M12,35L9,45",
    highlights:
      "M36,-52L22,-40L28,-38L4,-25L16,-38L11,-40L23,-52ZM-2.5,5V-1a2.5 2.5 0 0 1 5,0V5Z" +
      copyPath(DROP, [-24, -14], [-32, 0], [-23, 12], [24, -18], [32, -4], [23, 8], [31, 20]),
  },
  the_star: {
    rays: { center: [0, -16], radius: 24 },
    landscape: "M-42,32H42V54H-42ZM-42,23Q-26,19 -10,32H-42ZM42,21Q26,21 12,32H42Z",
    subject: buildStarPath(4, [30, 7.5, 18, 7.5], [0, -16]),
    lines:
      buildWavesPath(38, 3) + "M0,-46V14M-30,-16H30M-12.7,-28.7L12.7,-3.3M12.7,-28.7L-12.7,-3.3",
    highlights:
      buildStarPath(4, [12, 3, 7, 3], [0, -16]) +
      buildSparklesPath(
        [-22, -42, 4.4],
        [22, -42, 4.4],
        [-34, -28, 3],
        [34, -28, 3],
        [-26, 6, 4.4],
        [26, 6, 4.4],
        [0, 23, 3.6],
      ),
  },
  the_moon: {
    rays: { center: [0, -24], radius: 25 },
    landscape: "M-42,30Q-20,30 0,20Q20,30 42,30V54H-42Z",
    subject:
      buildCirclesPath([0, -24, 19]) +
      mirrorPath(
        "M24,36L25,12L23,10L23,4L26,4L26,7L28.5,7L28.5,4L31.5,4L31.5,7L34,7L34,4L37,4L37,10L35,12L36,36Z",
      ),
    lines:
      buildDottedRingPath(56, 22, [0, -24]) +
      "M0,20C-9,27 7,30 -4,37S-14,48 -13,54M0,20C-4,27 13,30 5,38S6,49 13,54" +
      mirrorPath("M30,16L30,21M25,12L35,12"),
    highlights:
      "M-3,-40A16.2 16.2 0 1 0 14,-16A14.5 14.5 0 0 1 -3,-40Z" +
      copyPath(DROP, [-11, 2], [0, 6], [11, 2]) +
      buildSparklesPath([7, -29, 4], [-32, -44, 3], [33, -40, 2.4]),
  },
  the_sun: {
    rays: { center: [0, -16], radius: 26 },
    landscape:
      "M-42,42H42V54H-42ZM-42,48H42" +
      mirrorPath("M7,42L7,48M21,42L21,48M35,42L35,48M14,48L14,54M28,48L28,54") +
      "M0,48V54",
    subject:
      buildStarPath(12, [32, 18, 25, 18], [0, -16]) +
      buildStarPath(12, [8, 4.6], [-27, 25]) +
      buildStarPath(12, [6.5, 3.8], [0, 30]) +
      buildStarPath(12, [8, 4.6], [27, 25]),
    lines:
      buildCirclesPath([0, -16, 15.5]) +
      mirrorPath("M27,33L27,42Q21,41 19,36Q25,36 27,42") +
      "M0,36V42",
    highlights: buildCirclesPath([0, -16, 13], [-27, 25, 2.8], [0, 30, 2.2], [27, 25, 2.8]),
  },
  judgement: {
    rays: { center: [22, -10], radius: 16 },
    landscape:
      MOUNTAINS + "M-42,-54H4a7 7 0 0 1 -11,6a8 8 0 0 1 -14,5a8 8 0 0 1 -11,8a7 7 0 0 1 -10,5Z",
    subject:
      "M-29,-37C-6,-25 12,-17 28,-23L16,1C12,-13 -8,-22 -30,-35Z" +
      "M-20,-27L3,-14V16L-8.5,6L-20,10Z",
    lines: "M28,-23C33,-20 21,4 16,1M31,-11L38,-10M28,-4L35,1M23,2L27,9",
    highlights:
      "M-10,-16H-7V-10H-2V-7H-7V0H-10V-7H-15V-10H-10Z" +
      buildCirclesPath([-30, -36, 2.2]) +
      buildSparklesPath([28, -42, 3.6], [0, 32, 4], [-31, 12, 2.4], [16, 21, 2.4]),
  },
  the_world: {
    rays: { center: [0, 0], radius: 39 },
    landscape: buildCirclesPath([0, 0, 30]),
    subject: WREATH + buildCirclesPath([0, 0, 17]),
    lines:
      "M-17,0H17M0,-17V17M-14,-9.5Q0,-5 14,-9.5M-14,9.5Q0,5 14,9.5" +
      mirrorPath("M0,-17C12,-10 12,10 0,17"),
    highlights: buildSparklesPath(
      [-31, -43, 5.5],
      [31, -43, 5.5],
      [-31, 43, 5.5],
      [31, 43, 5.5],
      [0, 0, 6],
      [0, -45, 2.4],
      [0, 45, 2.4],
    ),
  },
} satisfies Record<string, Scene>
