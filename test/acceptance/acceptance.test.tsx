import { globSync } from "node:fs"

const CHECK_FILE_NAMES = globSync("*.check.tsx", { cwd: __dirname }).sort()

it("finds the 12 acceptance checks", () => {
  expect(CHECK_FILE_NAMES).toHaveLength(12)
})

// One suite, because loading the app's modules takes longer than a check.
describe.each(CHECK_FILE_NAMES)("%s", fileName => {
  jest.requireActual(`./${fileName}`)
})
