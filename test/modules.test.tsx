import { globSync } from "node:fs"
import path from "node:path"

const SOURCE_PATTERN = path.join(
  __dirname,
  "../src/{components,lib,navigation,screens}/**/*.ts?(x)",
)

// The other suites import lazily, so they load only the modules that they use.
it("loads every module of the app", () => {
  const modulePaths = globSync(SOURCE_PATTERN).filter(filePath => !filePath.includes(".test."))

  expect(modulePaths).toContain(path.join(__dirname, "../src/screens/HomeScreen.tsx"))
  expect(() => modulePaths.forEach(modulePath => jest.requireActual(modulePath))).not.toThrow()
}, 600_000)
