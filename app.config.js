// Set by `npm run build:unshaken`, whose bundles are checked and never shipped.
const isCheckBuild = process.env.CHECK_BUILD === "1"

module.exports = ({ config }) => ({
  ...config,
  // Expo's experimental Rust transformer takes less than half of Babel's time.
  experiments: { ...config.experiments, noxcturnalTransformWorker: isCheckBuild },
})
