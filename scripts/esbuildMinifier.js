// A Metro minifier that is many times faster than the default, terser, and writes no source map.
const esbuild = require("esbuild")

module.exports = async ({ code }) => {
  const result = await esbuild.transform(code, { minify: true })
  return { code: result.code }
}
