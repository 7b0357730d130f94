import { crc32 } from "node:zlib"

import * as fc from "fast-check"

import { computeCrc32 } from "./crc32"

it("returns the standard check value", () => {
  expect(computeCrc32(Buffer.from("123456789"))).toBe(0xcbf43926)
})

it("equals zlib's result for any two consecutive chunks", () => {
  const property = fc.property(
    fc.uint8Array(),
    fc.uint8Array({ size: "large" }),
    (first, second) => {
      expect(computeCrc32(second, computeCrc32(first))).toBe(crc32(Buffer.concat([first, second])))
    },
  )
  fc.assert(property, { seed: 20_270_108 })
})
