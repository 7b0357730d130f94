/**
 * True if `input` is `spelling` with one letter omitted, inserted or transposed, after the first.
 * A substituted letter does not count, because it often makes another word: "Justine", "Gedicht".
 */
export function isTypoOf(input: string, spelling: string): boolean {
  let prefixLength = 0
  while (prefixLength < input.length && input[prefixLength] === spelling[prefixLength]) {
    prefixLength += 1
  }
  if (prefixLength === 0) return false

  const actual = input.slice(prefixLength)
  const expected = spelling.slice(prefixLength)
  const transposed = expected.charAt(1) + expected.charAt(0) + expected.slice(2)
  return actual === expected.slice(1) || actual.slice(1) === expected || actual === transposed
}
