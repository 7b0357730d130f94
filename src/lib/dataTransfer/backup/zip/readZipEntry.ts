import { ZipPassThrough } from "fflate"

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
  const crc = await computeCrc(bytes, scaleProgress(reportProgress, 0.8, 1))
  if (crc !== entry.crc) throw new BackupError("corrupt_archive")
  return bytes
}

async function computeCrc(bytes: Uint8Array, reportProgress: ProgressReporter): Promise<number> {
  // fflate exposes its CRC-32 only as a property of an entry that is being written.
  const stream = new ZipPassThrough("")
  stream.ondata = () => {}
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    await reportProgress(offset / bytes.length)
    stream.push(bytes.subarray(offset, offset + CHUNK_LENGTH))
  }
  stream.push(new Uint8Array(), true)
  return stream.crc >>> 0
}
