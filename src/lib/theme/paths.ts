export type Point = readonly [x: number, y: number]

/** `turns` is the clockwise angle from the top, where 1 is a full turn. */
export function formatPolarPoint(radius: number, turns: number, [x, y]: Point = [0, 0]): string {
  const angle = turns * 2 * Math.PI
  return `${(x + radius * Math.sin(angle)).toFixed(2)} ${(y - radius * Math.cos(angle)).toFixed(2)}`
}

export function repeatPath(count: number, buildSegment: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => buildSegment(index)).join("")
}

export function buildCirclePath(radius: number, [x, y]: Point = [0, 0]): string {
  const arc = `a${radius} ${radius} 0 1 0`
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`
}

export function buildRectanglePath(
  [x, y]: Point,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`
  return (
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}` +
    `V${y + height - radius}${arc} ${-radius} ${radius}` +
    `H${x + radius}${arc} ${-radius} ${-radius}V${y + radius}${arc} ${radius} ${-radius}z`
  )
}

/** A four-pointed star. */
export function buildSparklePath(radius: number, [x, y]: Point): string {
  const inset = radius * 0.14
  return (
    `M${x} ${y - radius}Q${x + inset} ${y - inset} ${x + radius} ${y}` +
    `Q${x + inset} ${y + inset} ${x} ${y + radius}Q${x - inset} ${y + inset} ${x - radius} ${y}` +
    `Q${x - inset} ${y - inset} ${x} ${y - radius}z`
  )
}

/** A polygon whose vertices cycle through `radii`, `repeatCount` times in one turn. */
export function buildStarPath(repeatCount: number, radii: number[], center: Point): string {
  const vertices = Array.from({ length: repeatCount }, () => radii)
    .flat()
    .map((radius, index, { length }) => formatPolarPoint(radius, index / length, center))
  return `M${vertices.join("L")}z`
}

/** Lines around `center`, from `innerRadius` outwards. */
export function buildRaysPath(
  count: number,
  innerRadius: number,
  getOuterRadius: (index: number) => number,
  center?: Point,
): string {
  return repeatPath(count, index => {
    const turns = index / count
    return `M${formatPolarPoint(innerRadius, turns, center)}L${formatPolarPoint(getOuterRadius(index), turns, center)}`
  })
}

/** Very short rays, which round line caps draw as dots. */
export function buildDottedRingPath(count: number, radius: number, center?: Point): string {
  return buildRaysPath(count, radius, () => radius + 0.05, center)
}
