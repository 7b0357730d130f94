/* global afterEach */
require("react-native-gesture-handler/jestSetup")
require("@shopify/flash-list/jestSetup")
const { cleanup, configure } = require("@testing-library/react-native/pure")

// Rendering the whole app can exceed the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 15_000 })

// The automatic cleanup first waits one macrotask, in which pending work renders outside act().
afterEach(cleanup)

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"))
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
)
// The vendor mock always renders a sheet's children; Playwright covers the sheet's movement.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}))
// jest-expo's automatic mock returns the same digest for every input.
jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = require("node:crypto")
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest("hex"),
  }
})
// Metro compiles global.css, so Jest has no theme variables.
jest.mock("uniwind", () => {
  const uniwind = jest.requireActual("uniwind")
  uniwind.Uniwind.getCSSVariable = () => "#808080"
  return { ...uniwind, useCSSVariable: () => "#808080" }
})
