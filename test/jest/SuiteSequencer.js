const { default: Sequencer } = require("@jest/test-sequencer")

const PLATFORMS = ["ios", "android"]

const getProjectName = suite => suite.context.config.displayName.name

/**
 * With an empty cache, concurrent whole-app suites would each transform the same files. The suite
 * that loads every module starts first, and the other workers run the Node suites meanwhile.
 */
module.exports = class SuiteSequencer extends Sequencer {
  sort(unsortedSuites) {
    const suites = super.sort(unsortedSuites)
    const firstSuites = suites.filter(suite => suite.path.endsWith("modules.test.tsx"))
    const nodeSuites = suites.filter(suite => !PLATFORMS.includes(getProjectName(suite)))
    // Without timings, Jest estimates a duration from the file size, so these would start last.
    const longSuites = suites.filter(suite => suite.path.endsWith("acceptance.test.tsx"))
    return [...new Set([...firstSuites, ...nodeSuites, ...longSuites, ...suites])]
  }
}
