import { buildCirclePath, buildSparklePath, repeatPath, type Point } from "@/lib/theme/paths"

type Circle = [x: number, y: number, radius: number]

export const HILLS = "M-42,38Q-24,30 -4,42Q20,28 42,36V54H-42ZM-4,42Q6,48 20,54"
export const MOUNTAINS = "M-42,38L-31,26L-21,38L-15,33L0,47L13,35L19,40L31,27L42,39V54H-42Z"
export const CLOUDS =
  "M-42,34a8 8 0 0 1 13,4a7 7 0 0 1 12,5a6 6 0 0 1 10,4a8 8 0 0 1 14,0a6 6 0 0 1 10,-4a7 7 0 0 1 12,-5a8 8 0 0 1 13,-4V54H-42Z"
export const FLOOR =
  "M-42,42H42V54H-42ZM-42,47H42M-28,42L-38,54M-14,42L-19,54M0,42V54M14,42L19,54M28,42L38,54"

// Relative commands only, for copyPath.
export const LEMNISCATE = "c5,-7 14,-7 14,0c0,7 -9,7 -14,0c-5,-7 -14,-7 -14,0c0,7 9,7 14,0z"
export const DROP = "q3.4,5 0,5.4q-3.4,-.4 0,-5.4z"
export const BIRD = "q2.4,-2.4 4,.6q1.6,-3 4,-.6"

/** Appends the reflection of `path` in the y axis. Every point must be written as "x,y". */
export function mirrorPath(path: string): string {
  return path + path.replace(/-?[\d.]+(?=,)/g, x => String(-Number(x)))
}

/** Draws `relativePath`, which has relative commands only, from each of `origins`. */
export function copyPath(relativePath: string, ...origins: Point[]): string {
  return origins.map(([x, y]) => `M${x},${y}${relativePath}`).join("")
}

export function buildCirclesPath(...circles: Circle[]): string {
  return circles.map(([x, y, radius]) => buildCirclePath(radius, [x, y])).join("")
}

export function buildSparklesPath(...circles: Circle[]): string {
  return circles.map(([x, y, radius]) => buildSparklePath(radius, [x, y])).join("")
}

export function buildWavesPath(topY: number, rowCount: number): string {
  const rowPath = "q3 -2.4 6 0t6 0".repeat(7)
  return repeatPath(rowCount, index => `M-42 ${topY + index * 5}${rowPath}`)
}
