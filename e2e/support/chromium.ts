import { existsSync } from "node:fs"
import path from "node:path"

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"]

const DISABLED_FEATURES = [
  // Each new window would load the address bar's popups, at a second of CPU time per test.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // Chromium reads only the last --disable-features, so these repeat Playwright's defaults.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
]

export const CHROMIUM_ARGUMENTS = [
  "--disable-gpu",
  `--disable-features=${DISABLED_FEATURES.join(",")}`,
]

/** Returns undefined if none is installed. Playwright then uses its own download. */
export function findChromiumPath(): string | undefined {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter)
  const candidates = directories.flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  )
  return process.env.CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate))
}
