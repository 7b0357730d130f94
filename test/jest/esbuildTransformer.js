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

exports.process = (source, filePath) =>
  esbuild.transformSync(source, {
    loader: LOADERS[path.extname(filePath)] ?? "jsx",
    jsx: "automatic",
    format: "cjs",
    supported: { "dynamic-import": false },
    // With the extension .mjs, a default import would be the whole exports object.
    sourcefile: path.basename(filePath, ".mjs"),
    sourcemap: true,
  })
