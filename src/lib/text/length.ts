/** Counts Unicode code points, as the server does. `text.length` counts UTF-16 code units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length
}
