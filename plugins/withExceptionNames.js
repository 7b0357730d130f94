const { readFile, writeFile } = require("node:fs/promises")
const path = require("node:path")

const { withDangerousMod } = require("expo/config-plugins")

const KEEP_RULE = "-keepnames class * extends expo.modules.kotlin.exception.CodedException"

/** An Expo module derives an error's `code` from its class name, which R8 would otherwise rename. */
module.exports = function withExceptionNames(config) {
  return withDangerousMod(config, [
    "android",
    async modConfig => {
      const { platformProjectRoot } = modConfig.modRequest
      const rulesPath = path.join(platformProjectRoot, "app", "proguard-rules.pro")
      const rules = await readFile(rulesPath, "utf8")
      if (!rules.includes(KEEP_RULE)) await writeFile(rulesPath, `${rules}\n${KEEP_RULE}\n`)
      return modConfig
    },
  ])
}
