import { mirrorPath } from "./scenePaths"

it.each([
  ["M2,3L-4.5,6", "M2,3L-4.5,6M-2,3L4.5,6"],
  ["M0,-1q.5,2 3,4z", "M0,-1q.5,2 3,4zM0,-1q-0.5,2 -3,4z"],
])("appends the reflection of %s", (path, expected) => {
  expect(mirrorPath(path)).toBe(expected)
})
