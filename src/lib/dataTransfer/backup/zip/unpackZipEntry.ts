import { UnzipInflate, UnzipPassThrough } from "fflate"

import { BackupError } from "@/lib/dataTransfer/BackupError"
import type { InputFile } from "@/lib/services"
import { ignoreProgress, type ProgressReporter } from "@/lib/utils/progress"

import { LOCAL_HEADER_SIGNATURE, readRange, readUnsignedInteger } from "./byteRanges"
import type { ZipEntry } from "./readZipDirectory"

const LOCAL_HEADER_OFFSETS = { nameLength: 26, extraLength: 28, name: 30 }
/** A chunk can inflate to a thousand times its size before the output is checked. */
const CHUNK_LENGTH = 32 * 1024

/** Receives the unpacked bytes in order, and throws to stop the unpacking. */
export type ChunkChecker = (chunk: Uint8Array) => void

/** Unpacks exactly `entry.byteCount` bytes, which the caller must bound. It checks no CRC. */
export async function unpackZipEntry(
  file: InputFile,
  entry: ZipEntry,
  reportProgress = ignoreProgress,
  checkChunk: ChunkChecker = () => {},
): Promise<Uint8Array> {
  if (entry.isEncrypted) throw new BackupError("encrypted_archive")
  switch (entry.compressionMethod) {
    case UnzipPassThrough.compression:
      return readStoredEntry(file, entry, checkChunk)
    case UnzipInflate.compression:
      return inflateEntry(file, entry, reportProgress, checkChunk)
    default:
      throw new BackupError("unsupported_compression")
  }
}

async function readStoredEntry(
  file: InputFile,
  entry: ZipEntry,
  checkChunk: ChunkChecker,
): Promise<Uint8Array> {
  if (entry.compressedByteCount !== entry.byteCount) throw new BackupError("corrupt_archive")
  const bytes = await readRange(file, await findDataOffset(file, entry), entry.byteCount)
  checkChunk(bytes)
  return bytes
}

async function inflateEntry(
  file: InputFile,
  entry: ZipEntry,
  reportProgress: ProgressReporter,
  checkChunk: ChunkChecker,
): Promise<Uint8Array> {
  const output = new Uint8Array(entry.byteCount)
  let outputLength = 0
  const decoder = new UnzipInflate()
  decoder.ondata = (error, chunk) => {
    if (error || outputLength + chunk.length > output.length) {
      throw new BackupError("corrupt_archive")
    }
    output.set(chunk, outputLength)
    outputLength += chunk.length
  }

  const dataOffset = await findDataOffset(file, entry)
  for (let offset = 0; offset < entry.compressedByteCount; offset += CHUNK_LENGTH) {
    const endOffset = Math.min(offset + CHUNK_LENGTH, entry.compressedByteCount)
    const chunk = await readRange(file, dataOffset + offset, endOffset - offset)
    const previousLength = outputLength
    decoder.push(chunk, endOffset === entry.compressedByteCount)
    checkChunk(output.subarray(previousLength, outputLength))
    await reportProgress(endOffset / entry.compressedByteCount)
  }

  if (outputLength !== output.length) throw new BackupError("corrupt_archive")
  return output
}

/** The local header's extra field can differ in length from the central directory's. */
async function findDataOffset(file: InputFile, { localHeaderOffset }: ZipEntry): Promise<number> {
  const header = await readRange(file, localHeaderOffset, LOCAL_HEADER_OFFSETS.name)
  if (readUnsignedInteger(header, 0, 4) !== LOCAL_HEADER_SIGNATURE) {
    throw new BackupError("corrupt_archive")
  }
  const nameLength = readUnsignedInteger(header, LOCAL_HEADER_OFFSETS.nameLength, 2)
  const extraLength = readUnsignedInteger(header, LOCAL_HEADER_OFFSETS.extraLength, 2)
  return localHeaderOffset + header.length + nameLength + extraLength
}
