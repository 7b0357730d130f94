/* global afterAll, afterEach */
require("react-native-gesture-handler/jestSetup")
require("@shopify/flash-list/jestSetup")
const { timeoutManager } = require("@tanstack/react-query")
const { cleanup, configure } = require("@testing-library/react-native/pure")

// A screen's first render loads its modules, which exceeds the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 30_000 })

// The automatic cleanup first waits one macrotask, in which pending work renders outside act().
afterEach(cleanup)

// TanStack Query polls a pending mutation until it settles. One that never does, such as a paused
// purchase, would keep its suite in memory and prevent the worker from exiting.
let hasSuiteEnded = false
afterAll(() => {
  hasSuiteEnded = true
})
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(() => hasSuiteEnded || callback(), delay),
  clearTimeout: timeout => clearTimeout(timeout),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: interval => clearInterval(interval),
})

// The preset's View has no layout. Everything counts as visible, so that LazyContent mounts.
require("react-native").View.prototype.getBoundingClientRect = () => ({ top: 0 })

// React Native's preset makes this a mock function, which would record each of React's calls.
performance.now = Date.now

// The preset's mock of a native component creates six mock functions for each SVG element.
jest.mock("react-native-svg", () => {
  const elementNames = [
    ...["Svg", "G", "Defs", "Use", "ClipPath", "Mask", "Pattern", "Image", "Text", "TSpan"],
    ...["Path", "Rect", "Circle", "Ellipse", "Line", "Polygon", "Polyline"],
    ...["LinearGradient", "RadialGradient", "Stop"],
  ]
  const hostComponents = Object.fromEntries(elementNames.map(name => [name, `RNSVG${name}`]))
  return { __esModule: true, default: hostComponents.Svg, ...hostComponents }
})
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
  return { ...uniwind, useCSSVariable: names => names.map(() => "#808080") }
})
