jest.mock("expo-crypto", () => {
  const { createHash } = require("node:crypto")
  return {
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest("hex"),
  }
})
