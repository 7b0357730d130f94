import { buf as computeCrc32 } from "crc-32"

import { BackupError } from "@/lib/dataTransfer/BackupError"
import type { InputFile } from "@/lib/services"
import { ignoreProgress, scaleProgress, type ProgressReporter } from "@/lib/utils/progress"

import type { ZipEntry } from "./readZipDirectory"
import { unpackZipEntry, type ChunkChecker } from "./unpackZipEntry"

const CHUNK_LENGTH = 1024 * 1024

/** Unpacks `entry` and verifies its CRC. The caller must bound `entry.byteCount`. */
export async function readZipEntry(
  file: InputFile,
  entry: ZipEntry,
  reportProgress = ignoreProgress,
  checkChunk?: ChunkChecker,
): Promise<Uint8Array> {
  const bytes = await unpackZipEntry(file, entry, scaleProgress(reportProgress, 0, 0.8), checkChunk)
  const crc = await computeCrcInChunks(bytes, scaleProgress(reportProgress, 0.8, 1))
  if (crc !== entry.crc) throw new BackupError("corrupt_archive")
  return bytes
}

async function computeCrcInChunks(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<number> {
  let crc = 0
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    await reportProgress(offset / bytes.length)
    crc = computeCrc32(bytes.subarray(offset, offset + CHUNK_LENGTH), crc)
  }
  // The library returns a signed integer, and a ZIP directory holds an unsigned one.
  return crc >>> 0
}
