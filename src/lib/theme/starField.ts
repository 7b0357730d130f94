export const STAR_FIELD_SIZE = 401

/** Zero-length segments, which round caps draw as dots. Quadratic residues scatter them. */
function buildDotsPath(firstIndex: number, count: number): string {
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset
    return `M${(index * index * 37 + 11) % STAR_FIELD_SIZE} ${(index * 153) % STAR_FIELD_SIZE}h0.01`
  }).join("")
}

export const STAR_LAYERS = [
  { d: buildDotsPath(1, 55), strokeOpacity: 0.25, strokeWidth: 1.4 },
  { d: buildDotsPath(56, 13), strokeOpacity: 0.35, strokeWidth: 2.2 },
]
