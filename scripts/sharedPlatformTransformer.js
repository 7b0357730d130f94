// A Metro transformer for one export of both platforms, which would transform most files twice.
// Metro sends a file to the same worker each time, so a map in the worker is enough.

// Babel inlines these, and nothing else that differs between iOS and Android.
const PLATFORM_PATTERN = /Platform|EXPO_OS/

const resultsByPath = new Map()

exports.transform = (config, projectRoot, filePath, data, options) => {
  const transformFile = () =>
    require(config.upstreamTransformerPath).transform(config, projectRoot, filePath, data, options)

  const isShared = /\.[cm]?[jt]sx?$/.test(filePath) && !PLATFORM_PATTERN.test(data.toString())
  if (!isShared) return transformFile()
  if (!resultsByPath.has(filePath)) resultsByPath.set(filePath, transformFile())
  return resultsByPath.get(filePath)
}
