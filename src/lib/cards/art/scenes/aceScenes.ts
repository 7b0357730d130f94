import type { MinorSuit } from "@/lib/cards/catalog/cardKeys"
import { buildDottedRingPath } from "@/lib/theme/paths"

import {
  buildCirclesPath,
  buildSparklesPath,
  buildWavesPath,
  copyPath,
  DROP,
  HILLS,
  mirrorPath,
  MOUNTAINS,
} from "./scenePaths"
import type { Scene } from "../drawing/sceneShapes"

export const ACE_SCENES: Record<MinorSuit, Scene> = {
  wands: {
    rays: { center: [0, -33], radius: 17 },
    landscape: "M-42,44L-27,29L-12,44M42,44L29,33L18,44M-42,44H42V54H-42Z",
    subject:
      "M-2.5,-21L-1.5,38H1.5L2.5,-21C14,-24 10,-36 5,-40L4,-35Q4,-44 -2,-49C-1,-40 -17,-27 -2.5,-21Z" +
      "M2.5,-2Q5,-15 20,-16Q18,-2 2.5,-2ZM-2.5,9Q-5,-4 -20,-5Q-18,9 -2.5,9ZM2,21Q4,10 16,9Q15,21 2,21Z",
    lines: "M2.5,-2L14,-11.5M-2.5,9L-14,-.5M2,21L11,13M-27,29L-23,44M29,33L32,44",
    highlights:
      "M0,-23C-8,-25 -2,-31 0,-36C2,-31 8,-25 0,-23Z" +
      copyPath(DROP, [-24, -28], [-30, 8], [28, -8], [26, 16]),
  },
  cups: {
    rays: { center: [0, -34], radius: 11 },
    landscape: "M-42,34H42V54H-42Z",
    subject: mirrorPath("M0,-20L19,-20C19,-2 12,5 2.5,7L2.5,12Q7,15 2.5,18Q3,26 14,29L0,29"),
    lines:
      mirrorPath("M0,-15L18.5,-15M6,-20C14,-36 34,-34 33,30M10,-20C17,-30 29,-26 28,30") +
      buildWavesPath(40, 3),
    highlights: buildSparklesPath([0, -36, 8], [0, -5, 5.5]) + copyPath(DROP, [-19, 10], [19, 10]),
  },
  swords: {
    rays: { center: [0, -26], radius: 20 },
    landscape: MOUNTAINS,
    subject:
      "M0,-49L4.5,-39V19H-4.5V-39ZM-15,17Q0,21 15,17V21Q0,25 -15,21ZM-2,23H2V34H-2Z" +
      mirrorPath("M4.5,-20L13,-20L17,-34L10,-28L4.5,-35Z"),
    lines:
      "M0,-39V19" +
      mirrorPath(
        "M13,-20Q27,-16 26,6M19,-17L18,-10M23,-12L21,-5M25,-5L22,2M19,-17L26,-17M23,-12L30,-10M25,-5L31,-1",
      ),
    highlights:
      buildCirclesPath([0, 37, 3.2], [-17, -36, 1.8], [17, -36, 1.8]) +
      buildSparklesPath([-31, -43, 3], [31, -43, 3]),
  },
  pentacles: {
    rays: { center: [0, -13], radius: 31 },
    landscape: HILLS,
    subject: buildCirclesPath([0, -13, 27], [0, -13, 21]) + "M0,-34L-12.3,4L20,-19.5H-20L12.3,4Z",
    lines:
      buildDottedRingPath(40, 24, [0, -13]) +
      mirrorPath("M26,44L26,26M26,38Q33,37 34,30Q27,31 26,38Q25,31 18,30Q19,37 26,38"),
    highlights:
      buildSparklesPath([0, -13, 4.5], [-32, -44, 3], [32, -44, 3], [0, 27, 3.4]) +
      copyPath(DROP, [-26, 21], [26, 21]),
  },
}
