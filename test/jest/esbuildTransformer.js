// Many times faster than babel-jest, but it neither strips Flow types nor hoists jest.mock().
const { createHash } = require("node:crypto")
const { readFileSync } = require("node:fs")
const path = require("node:path")

const esbuild = require("esbuild")

const LOADERS = { ".ts": "ts", ".tsx": "tsx" }
const TRANSFORMER_VERSION = esbuild.version + readFileSync(__filename, "utf8")

exports.getCacheKey = (source, filePath, { config }) =>
  createHash("sha1")
    .update([TRANSFORMER_VERSION, path.relative(config.rootDir, filePath), source].join("\0"))
    .digest("hex")

// Nearly every suite loads kysely, and each of its 250 modules would be resolved and compiled.
const BUNDLED_ENTRY_PATH = require.resolve("kysely")

function bundleEntry(filePath) {
  const options = { entryPoints: [filePath], bundle: true, format: "cjs", write: false }
  return { code: esbuild.buildSync(options).outputFiles[0].text }
}

exports.process = (source, filePath) => {
  if (filePath === BUNDLED_ENTRY_PATH) return bundleEntry(filePath)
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
