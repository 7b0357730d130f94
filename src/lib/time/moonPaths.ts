import type { MoonPhaseName } from "./moonPhase"

const RIGHT_LIMB = "M8 1A7 7 0 0 1 8 15"
const LEFT_LIMB = "M8 1A7 7 0 0 0 8 15"

/** The illuminated part in a 16 by 16 view box, as seen from the northern hemisphere. */
export const MOON_PHASE_PATHS: Record<MoonPhaseName, string | null> = {
  new: null,
  waxingCrescent: `${RIGHT_LIMB}A3.2 7 0 0 0 8 1`,
  firstQuarter: `${RIGHT_LIMB}z`,
  waxingGibbous: `${RIGHT_LIMB}A3.2 7 0 0 1 8 1`,
  full: `${RIGHT_LIMB}A7 7 0 0 1 8 1`,
  waningGibbous: `${LEFT_LIMB}A3.2 7 0 0 0 8 1`,
  lastQuarter: `${LEFT_LIMB}z`,
  waningCrescent: `${LEFT_LIMB}A3.2 7 0 0 1 8 1`,
}

/** A symmetrical row of moons, for decoration. */
export const ORNAMENT_PHASES: MoonPhaseName[] = [
  "waxingCrescent",
  "firstQuarter",
  "full",
  "lastQuarter",
  "waningCrescent",
]
