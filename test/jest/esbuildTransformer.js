// Many times faster than babel-jest, but it neither strips Flow types nor hoists jest.mock().
const { createHash } = require("node:crypto")
const { readFileSync } = require("node:fs")
const path = require("node:path")

const esbuild = require("esbuild")

const LOADERS = { ".ts": "ts", ".tsx": "tsx" }
// The lock file covers esbuild's version and the files that `bundleEntry` inlines.
const TRANSFORMER_VERSION = createHash("sha1")
  .update(readFileSync(__filename))
  .update(readFileSync(require.resolve("../../package-lock.json")))
  .digest("hex")

exports.getCacheKey = (source, filePath, { config }) =>
  createHash("sha1")
    .update([TRANSFORMER_VERSION, path.relative(config.rootDir, filePath), source].join("\0"))
    .digest("hex")

// Most suites load these packages, and Jest would resolve and compile each of their modules.
const BUNDLED_PACKAGE_PATTERN =
  /node_modules\/(kysely|lodash|uuid|react-i18next|@tanstack|@react-navigation\/(core|routers))\//

/** Inlines the relative imports of `filePath`. */
function bundleEntry(filePath) {
  const { outputFiles } = esbuild.buildSync({
    entryPoints: [filePath],
    bundle: true,
    packages: "external",
    platform: "node",
    write: false,
  })
  return { code: outputFiles[0].text }
}

exports.process = (source, filePath) => {
  if (BUNDLED_PACKAGE_PATTERN.test(filePath)) return bundleEntry(filePath)
  return esbuild.transformSync(source, {
    loader: LOADERS[path.extname(filePath)] ?? "jsx",
    jsx: "automatic",
    format: "cjs",
    supported: { "dynamic-import": false },
    // With the extension .mjs, a default import would be the whole exports object.
    sourcefile: path.basename(filePath, ".mjs"),
    sourcemap: true,
  })
}
