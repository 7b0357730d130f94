import { globSync } from "node:fs"
import path from "node:path"

import { screen } from "@testing-library/react-native"

import { renderNewReading } from "./editor"

// With an empty cache, this suite transforms the whole app.
jest.setTimeout(600_000)

const SOURCE_PATTERN = path.join(
  __dirname,
  "../src/{components,lib,navigation,screens}/**/*.ts?(x)",
)

// The other suites import lazily, so they load only the modules that they use.
it("loads every module of the app", () => {
  const modulePaths = globSync(SOURCE_PATTERN).filter(filePath => !filePath.includes(".test."))

  expect(modulePaths).toContain(path.join(__dirname, "../src/screens/HomeScreen.tsx"))
  expect(() => modulePaths.forEach(modulePath => jest.requireActual(modulePath))).not.toThrow()
})

// React Native loads a component when it is first rendered.
it("loads the native components of Home and the editor", async () => {
  await renderNewReading()

  expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen()
})
