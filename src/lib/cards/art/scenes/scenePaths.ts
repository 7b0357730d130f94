import { buildCirclePath, buildSparklePath, repeatPath, type Point } from "../drawing/paths"

type Circle = [x: number, y: number, radius: number]

/** Appends the reflection of `path` in the y axis. Every point must be written as "x,y". */
export function mirrorPath(path: string): string {
  return path + path.replace(/-?[\d.]+(?=,)/g, x => String(-Number(x)))
}

/** Draws `relativePath`, which has relative commands only, from each of `origins`. */
export function copyPath(relativePath: string, ...origins: Point[]): string {
  return origins.map(([x, y]) => `M${x},${y}${relativePath}`).join("")
}

export function buildCircles(...circles: Circle[]): string {
  return circles.map(([x, y, radius]) => buildCirclePath(radius, [x, y])).join("")
}

export function buildSparkles(...circles: Circle[]): string {
  return circles.map(([x, y, radius]) => buildSparklePath(radius, [x, y])).join("")
}

export function buildWaves(topY: number, rowCount: number): string {
  const rowPath = "q3 -2.4 6 0t6 0".repeat(7)
  return repeatPath(rowCount, index => `M-42 ${topY + index * 5}${rowPath}`)
}
