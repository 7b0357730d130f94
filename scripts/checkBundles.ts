import { globSync, readFileSync, statSync } from "node:fs"

const PLATFORMS = ["ios", "android"]
// The limit of a release is 8 MB. Tree shaking, which `build:unshaken` skips, removes about 0.7 MB.
const MAX_BUNDLE_BYTE_COUNT = process.env.CHECK_BUILD === "1" ? 8_600_000 : 8_000_000
const APP_SOURCE = "/src/App.tsx"
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|node_modules\/duskleaf-dev)\//

function checkBundle(platform: string): void {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`)
  if (!bundlePath) throw new Error(`dist/ has no Hermes bundle for platform "${platform}"`)

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as { sources: string[] }
  // Without this check, a change in the path format would let every bundle pass.
  if (!sources.includes(APP_SOURCE)) throw new Error(`${bundlePath}.map lacks ${APP_SOURCE}`)

  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentSources.join(", ")}`)
  }

  const byteCount = statSync(bundlePath).size
  if (byteCount >= MAX_BUNDLE_BYTE_COUNT) {
    throw new Error(
      `${bundlePath} has ${byteCount} bytes; it must stay under ${MAX_BUNDLE_BYTE_COUNT}`,
    )
  }

  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, no development code`)
}

PLATFORMS.forEach(checkBundle)
