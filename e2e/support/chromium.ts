import { existsSync } from "node:fs"
import path from "node:path"

// The headless shell comes first, because it opens a page without building a browser window.
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
]

/** Returns undefined if none is installed. Playwright then uses its own download. */
export function findChromiumPath(): string | undefined {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter)
  const candidates = directories.flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  )
  return process.env.CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate))
}
