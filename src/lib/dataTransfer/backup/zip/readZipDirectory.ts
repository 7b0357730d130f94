// A backup can be larger than the phone's memory, so it is read by random access, in ZIP or ZIP64.
// No library does that on Hermes at a reasonable size:
// - fflate's `unzipSync` needs the whole file, and its `Unzip` never reads the central directory.
// - unzipit 2 inflates with `DecompressionStream`, which Hermes and Expo lack, and checks no CRC.
// - yauzl needs Node's fs, stream and zlib.
// - zip.js is built on web streams, and its core alone is 133 KB minified.

import { BackupError } from "@/lib/dataTransfer/BackupError"
import type { InputFile } from "@/lib/services"

import { readRange, readUnsignedInteger } from "./byteRanges"
import { locateDirectory } from "./locateDirectory"

const HEADER_SIGNATURE = 0x02014b50
const HEADER_OFFSETS = {
  flags: 8,
  compressionMethod: 10,
  crc: 16,
  compressedByteCount: 20,
  byteCount: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
  name: 46,
}
const ENCRYPTED_FLAG = 1
const ZIP64_EXTRA_ID = 1
/** A header field with this value is continued in the ZIP64 extra field, in the order below. */
const ZIP64_MARKER = 0xffffffff
const ZIP64_FIELDS = ["byteCount", "compressedByteCount", "localHeaderOffset"] as const
/** About a million entries, which is more photos than the largest journal can reference. */
const MAX_DIRECTORY_BYTE_COUNT = 128_000_000

export type ZipEntry = {
  name: string
  isEncrypted: boolean
  compressionMethod: number
  crc: number
  compressedByteCount: number
  byteCount: number
  localHeaderOffset: number
}

/** Lists an archive's entries without reading their data. */
export async function readZipDirectory(file: InputFile): Promise<ZipEntry[]> {
  const { offset, length } = await locateDirectory(file)
  if (length > MAX_DIRECTORY_BYTE_COUNT) throw new BackupError("corrupt_archive")

  const entries: ZipEntry[] = []
  let remainingBytes = await readRange(file, offset, length)
  while (remainingBytes.length > 0) {
    const { entry, headerLength } = parseHeader(remainingBytes)
    entries.push(entry)
    remainingBytes = remainingBytes.subarray(headerLength)
  }
  return entries
}

function parseHeader(bytes: Uint8Array): { entry: ZipEntry; headerLength: number } {
  if (readUnsignedInteger(bytes, 0, 4) !== HEADER_SIGNATURE) {
    throw new BackupError("corrupt_archive")
  }
  const readField = (field: keyof typeof HEADER_OFFSETS, byteCount: 2 | 4): number =>
    readUnsignedInteger(bytes, HEADER_OFFSETS[field], byteCount)
  const extraOffset = HEADER_OFFSETS.name + readField("nameLength", 2)
  const commentOffset = extraOffset + readField("extraLength", 2)
  const name = new TextDecoder().decode(bytes.subarray(HEADER_OFFSETS.name, extraOffset))

  const entry: ZipEntry = {
    // Windows PowerShell separates directories with backslashes.
    name: name.replaceAll("\\", "/"),
    isEncrypted: (readField("flags", 2) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: readField("compressionMethod", 2),
    crc: readField("crc", 4),
    compressedByteCount: readField("compressedByteCount", 4),
    byteCount: readField("byteCount", 4),
    localHeaderOffset: readField("localHeaderOffset", 4),
  }
  const zip64Fields = ZIP64_FIELDS.filter(field => entry[field] === ZIP64_MARKER)
  for (const [index, field] of zip64Fields.entries()) {
    const zip64Data = findZip64Data(bytes.subarray(extraOffset, commentOffset))
    entry[field] = readUnsignedInteger(zip64Data, index * 8, 8)
  }
  return { entry, headerLength: commentOffset + readField("commentLength", 2) }
}

/** Each extra field is a 2-byte id and a 2-byte length, followed by its data. */
function findZip64Data(extraFields: Uint8Array): Uint8Array {
  let offset = 0
  while (readUnsignedInteger(extraFields, offset, 2) !== ZIP64_EXTRA_ID) {
    offset += 4 + readUnsignedInteger(extraFields, offset + 2, 2)
  }
  return extraFields.subarray(offset + 4)
}
