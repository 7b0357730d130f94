// Transforms a file for the "ios" and "android" projects, with Babel only where esbuild cannot.
const { createHash } = require("node:crypto")
const { existsSync, readFileSync, renameSync, writeFileSync } = require("node:fs")
const path = require("node:path")

const esbuildTransformer = require("./esbuildTransformer")

const TEST_DIRECTORY = path.resolve(__dirname, "..")
const VERSION_FILES = [__filename, "../../jest.config.js"]
// These are written in Flow, except the last, which redeclares `module`.
const BABEL_PACKAGE_PATTERN =
  /node_modules\/(@react-native[^/]*|react-native|react-native-get-random-values)\//

const hashTexts = texts => createHash("sha1").update(texts.join("\0")).digest("hex")
const TRANSFORMER_VERSION = hashTexts(
  VERSION_FILES.map(file => readFileSync(require.resolve(file))),
)

// Babel replaces `process.env.EXPO_OS`. All other output is equal on both platforms.
const isPlatformDependent = source => source.includes("EXPO_OS")

const isTestCode = filePath => filePath.includes(".test.") || filePath.startsWith(TEST_DIRECTORY)

function needsBabel(source, filePath) {
  if (isPlatformDependent(source) || /jest\.(mock|spyOn)\(/.test(source)) return true
  if (filePath.includes("node_modules")) return BABEL_PACKAGE_PATTERN.test(filePath)
  if (isTestCode(filePath)) return false
  // Babel's lazy imports load only the icons that a suite shows.
  if (filePath.endsWith("/icons.ts")) return true
  // React Compiler changes only components and hooks.
  return filePath.endsWith(".tsx") || /function use[A-Z]/.test(source)
}

function writeFileAtomically(filePath, text) {
  const temporaryPath = `${filePath}.${process.pid}`
  writeFileSync(temporaryPath, text)
  renameSync(temporaryPath, filePath)
}

exports.createTransformer = ({ platform }) => {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const [babelJestPath, { caller }] = preset.transform["\\.[jt]sx?$"]

  function createBabelTransformer({ isNodeModule = false, lazyImports } = {}) {
    return require(babelJestPath).createTransformer({
      presets: [["babel-preset-expo", { lazyImports }]],
      babelrc: false,
      configFile: false,
      // The bundles are built for Hermes and with React Compiler, so the tests run the same code.
      caller: { ...caller, engine: "hermes", supportsReactCompiler: true, isNodeModule },
    })
  }

  const packageTransformer = createBabelTransformer({ isNodeModule: true })
  const testTransformer = createBabelTransformer()
  // With lazy imports, a suite loads only the screens that it opens.
  const appTransformer = createBabelTransformer({ lazyImports: () => true })

  function selectTransformer(source, filePath) {
    if (!needsBabel(source, filePath)) return esbuildTransformer
    if (filePath.includes("node_modules")) return packageTransformer
    return isTestCode(filePath) ? testTransformer : appTransformer
  }

  function getCacheKey(source, filePath, options) {
    return hashTexts([
      TRANSFORMER_VERSION,
      esbuildTransformer.getCacheKey(source, filePath, options),
      isPlatformDependent(source) ? platform : "",
    ])
  }

  function transformFile(source, filePath, options) {
    // Jest's own cache is separate for each project.
    const cacheKey = getCacheKey(source, filePath, options)
    const cachePath = path.join(options.config.cacheDirectory, `platform-${cacheKey}.json`)
    if (!existsSync(cachePath)) {
      const { code, map } = selectTransformer(source, filePath).process(source, filePath, options)
      writeFileAtomically(cachePath, JSON.stringify({ code, map }))
    }
    return JSON.parse(readFileSync(cachePath, "utf8"))
  }

  return { getCacheKey, process: transformFile }
}
