// fflate exports no CRC-32, and its internal one takes a step for each byte, which dominates the
// time of a backup with photos. This is the standard slicing-by-4 algorithm.

/* eslint-disable @typescript-eslint/no-non-null-assertion -- each index is masked or bounded */

const POLYNOMIAL = 0xedb88320

/** Entry `256 * n + byte` is the remainder of `byte` followed by `n` zero bytes. */
const TABLE = Int32Array.from({ length: 4 * 256 }, (_, index) => {
  let remainder = index & 0xff
  for (let bitCount = 8 + 8 * (index >> 8); bitCount > 0; bitCount--) {
    remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0)
  }
  return remainder
})

/** `previousCrc` is the result for the bytes before `bytes`. */
export function computeCrc32(bytes: Uint8Array, previousCrc = 0): number {
  let crc = ~previousCrc
  let index = 0
  for (const lastIndex = bytes.length - 4; index <= lastIndex; index += 4) {
    crc =
      TABLE[768 + ((crc & 0xff) ^ bytes[index]!)]! ^
      TABLE[512 + (((crc >>> 8) & 0xff) ^ bytes[index + 1]!)]! ^
      TABLE[256 + (((crc >>> 16) & 0xff) ^ bytes[index + 2]!)]! ^
      TABLE[(crc >>> 24) ^ bytes[index + 3]!]!
  }
  for (const byte of bytes.subarray(index)) crc = TABLE[(crc ^ byte) & 0xff]! ^ (crc >>> 8)
  return ~crc >>> 0
}
