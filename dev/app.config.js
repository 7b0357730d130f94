const { expo } = require("../app.json")

// Expo resolves asset and plugin paths from the project root, which is dev/ for this entry.
const appConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'))

module.exports = {
  ...appConfig,
  // Expo's experimental Rust transformer halves CI's preview build. No release uses it.
  experiments: { ...appConfig.experiments, noxcturnalTransformWorker: Boolean(process.env.CI) },
  platforms: [...appConfig.platforms, "web"],
  web: { bundler: "metro", output: "single", favicon: "../assets/favicon.png" },
}
