const path = require("node:path")

const { createMetroConfig } = require("../metro.shared")

const config = createMetroConfig(__dirname)
config.watchFolders = [path.resolve(__dirname, "..")]
if (process.env.CI) config.transformer.minifierPath = require.resolve("../scripts/esbuildMinifier")

module.exports = config
