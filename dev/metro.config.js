const path = require("node:path")

const { createMetroConfig } = require("../metro.shared")

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.resolve(__dirname, "..")] }
