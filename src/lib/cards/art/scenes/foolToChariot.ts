import { buildDottedRingPath, buildRaysPath, buildStarPath, type Point } from "@/lib/theme/paths"

import {
  BIRD,
  buildCirclesPath,
  buildSparklesPath,
  buildWavesPath,
  copyPath,
  FLOOR,
  HILLS,
  LEMNISCATE,
  mirrorPath,
} from "./scenePaths"
import type { Scene } from "../drawing/sceneShapes"

const CROWN_STAR_CENTERS: Point[] = [
  [6, -42],
  [18, -37],
  [27, -27],
  [32, -15],
  [31, -2],
  [25, 10],
]
const GRAIN = "q7,-1 8,-10q-7,1 -8,10z"

export const FOOL_TO_CHARIOT_SCENES = {
  the_fool: {
    rays: { center: [24, -36], radius: 16 },
    landscape:
      "M-42,27Q-20,22 7,25L0,31L-2,38L-12,44L-15,54H-42Z" + "M-8,54L9,39L16,45L29,29L42,45V54Z",
    subject: "M-12,8C-27,-10 -19,-32 1,-44C7,-35 8,-26 6,-18L0,-14L5,-13C3,-4 -3,4 -12,8Z",
    lines:
      "M-14,19C-12,2 -8,-18 -1,-36M-10,-1L-16,-10M-8,-10L-15,-19M-6,-19L-11,-27M-10,-1L-1,-7M-7,-15L2,-22" +
      "M29,29L27,38L31,43M-34,33H-16M-38,39H-22M-34,45H-26M-30,25V18M-30,23q4,0 5,-3" +
      buildRaysPath(16, 9.5, index => (index % 2 ? 12 : 14), [24, -36]) +
      copyPath(BIRD, [16, 4], [26, 12]),
    highlights:
      buildCirclesPath([24, -36, 7]) +
      buildStarPath(6, [3.4, 1.6], [-30, 15]) +
      buildSparklesPath([-31, -42, 3.4], [-33, -14, 2]),
  },
  the_magician: {
    rays: { center: [0, -8], radius: 24 },
    landscape: FLOOR + buildCirclesPath([0, -8, 21]),
    subject:
      copyPath(LEMNISCATE, [0, -42]) +
      "M-1.8,-14H1.8V10H-1.8ZM-32,29H32V33H-32Z" +
      mirrorPath("M22,33L27,33L26,49L23,49Z") +
      "M-29,14H-17Q-17,22 -23,22Q-29,22 -29,14ZM-23,22V26L-27,29H-19L-23,26" +
      buildCirclesPath([23, 22, 7]),
    lines:
      buildStarPath(5, [6, 2.3], [23, 22]) +
      buildDottedRingPath(48, 18.5, [0, -8]) +
      "M-12,25H-7M-7,22V28M-7,23.8H8L12,25L8,26.2H-7M-1.8,-10H1.8M-1.8,6H1.8",
    highlights: buildSparklesPath(
      [0, -19, 7],
      [-10, -6, 3],
      [10, -3, 2.4],
      [-30, -36, 3],
      [31, -30, 2.4],
    ),
  },
  the_high_priestess: {
    rays: { center: [0, -4], radius: 20 },
    landscape: "M-42,36H42V54H-42Z",
    subject:
      mirrorPath(
        "M25,-34L34,-34L34,31L25,31ZM25,-34Q21,-38 21,-44L38,-44Q38,-38 34,-34ZM22,31L37,31L37,36L22,36Z",
      ) +
      "M-17,-4Q0,-21 17,-4Q0,13 -17,-4Z" +
      buildCirclesPath([0, -34, 6]),
    lines:
      buildCirclesPath([0, -4, 6.5]) +
      mirrorPath("M28,-30L28,27M31,-30L31,27M6,-14L8,-18M12,-11L15,-15") +
      "M0,-15V-20" +
      buildWavesPath(42, 2),
    highlights:
      buildCirclesPath([0, -4, 3]) +
      mirrorPath("M14,-40C5,-39 5,-29 14,-28C9,-31 9,-37 14,-40Z") +
      "M-13,17C-10,33 10,33 13,17C8,27 -8,27 -13,17Z" +
      buildSparklesPath([0, 15, 3.4]),
  },
  the_empress: {
    rays: { center: [0, -10], radius: 38 },
    landscape: HILLS + buildCirclesPath([0, -10, 26]),
    subject:
      mirrorPath(copyPath(GRAIN, [0, -16], [0, -8], [0, 0], [0, 8])) +
      "M0,-19Q-6,-26 0,-33Q6,-26 0,-19ZM0,-19V46" +
      mirrorPath("M0,42C4,28 14,22 25,22C21,33 12,39 0,42Z"),
    lines: mirrorPath(
      "M0,42Q9,32 19,26M8,-26L11,-31M8,-18L14,-27M8,-10L15,-20M8,-2L15,-12M31,50L31,43M31,49L28,45M31,49L34,45",
    ),
    highlights: CROWN_STAR_CENTERS.map(([x, y]) =>
      buildSparklesPath([x, y, 3.2], [-x, y, 3.2]),
    ).join(""),
  },
  the_emperor: {
    rays: { center: [0, -18], radius: 28 },
    landscape: "M-42,30L-31,10L-22,28L-16,22L0,42L16,22L22,28L31,10L42,30V54H-42Z",
    subject:
      "M-18,-8L-23,-30L-10,-20L0,-37L10,-20L23,-30L18,-8ZM-18,-8H18V-2H-18Z" +
      "M-1.5,19H-9V22H-1.5V46H1.5V22H9V19H1.5C10,6 4,4 0,4C-4,4 -10,6 -1.5,19Z",
    lines:
      mirrorPath("M31,10L29,23L33,30L30,40M16,22L17,33L14,39") +
      "M0,16C-5,8 -3,7 0,7C3,7 5,8 0,16Z",
    highlights:
      buildCirclesPath(
        [-23, -32, 2.2],
        [0, -39, 2.4],
        [23, -32, 2.2],
        [-10, -5, 1.1],
        [0, -5, 1.1],
        [10, -5, 1.1],
      ) +
      "M0,-23L3.5,-17.5L0,-12L-3.5,-17.5Z" +
      buildSparklesPath([-32, -44, 3], [32, -44, 3]),
  },
  the_hierophant: {
    rays: { center: [0, 6], radius: 22 },
    landscape: "M-34,36H34V42H-34ZM-38,42H38V48H-38ZM-42,48H42V54H-42Z",
    subject:
      "M-34,-27L0,-47L34,-27ZM-32,-27H32V-22H-32Z" +
      mirrorPath(
        "M22,-22L30,-22L30,36L22,36ZM-6,15L12,-12M12,-12L17,-8.5L15,-5.5L10,-9M8,-6L12,-3.3",
      ) +
      buildCirclesPath([-9, 20, 5.5], [9, 20, 5.5]),
    lines: mirrorPath("M26,-18L26,32") + buildCirclesPath([-9, 20, 2.5], [9, 20, 2.5]),
    highlights: buildSparklesPath([0, -35, 5], [0, -13, 3], [-32, -44, 2.6], [32, -44, 2.6]),
  },
  the_lovers: {
    rays: { center: [0, -36], radius: 16 },
    landscape: "M-42,46Q-28,41 -16,45L0,27L16,45Q28,41 42,46V54H-42Z",
    subject: mirrorPath(
      "M0,-8C4,-19 18,-16 18,-4C18,5 8,12 0,20" +
        "M17,-12C22,-22 30,-26 39,-26Q39,-18 33,-15L37,-15Q35,-8 29,-7L32,-6Q28,1 20,0Q21,-7 17,-12Z" +
        "M28,44L28,37C18,37 22,24 28,15C34,24 38,37 28,37",
    ),
    lines:
      buildRaysPath(16, 9.5, index => (index % 2 ? 12 : 14), [0, -36]) +
      mirrorPath("M21,-11L33,-15M22,-6L29,-7M28,37L28,24M28,33L31,29M28,31L25,27") +
      "M0,27L-2,36L2,41",
    highlights:
      buildCirclesPath([0, -36, 7]) +
      mirrorPath("M0,-1C2,-6 8,-4.5 8,0C8,4 3.5,7 0,11") +
      buildSparklesPath([-28, -42, 3], [28, -42, 3]),
  },
  the_chariot: {
    rays: { center: [0, -10], radius: 13 },
    landscape: FLOOR,
    subject:
      "M-27,-28Q-22,-44 0,-46Q22,-44 27,-28" +
      "q-4.5,6 -9,0".repeat(6) +
      "ZM-22,4H22V24Q22,36 10,36H-10Q-22,36 -22,24Z" +
      mirrorPath("M20,-26L20,4M22,28L27,28M31,10C37,10 37,47 31,47C25,47 25,10 31,10Z"),
    lines:
      buildCirclesPath([0, 21, 11]) +
      "M-22,7.5H22M-25,-31H25" +
      mirrorPath("M31,10L31,47M28,19L34,38M34,19L28,38"),
    highlights:
      buildStarPath(4, [10, 2.4, 5.5, 2.4], [0, 21]) +
      buildSparklesPath([0, -10, 8], [0, -39, 3], [-12, -36, 2.2], [12, -36, 2.2]),
  },
} satisfies Record<string, Scene>
