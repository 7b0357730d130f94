const path = require("node:path")

const { createMetroConfig } = require("../metro.shared")

const config = createMetroConfig(__dirname)
config.watchFolders = [path.resolve(__dirname, "..")]
// The preview loads from loopback, so shortening names is enough. Compression is far slower.
config.transformer.minifierConfig = { ...config.transformer.minifierConfig, compress: false }

module.exports = config
