import { ZipPassThrough } from "fflate"

import type { ProgressReporter } from "@/lib/export/progress"
import type { InputFile } from "@/lib/services"

import { BackupError } from "../BackupError"
import type { ZipEntry } from "./readZipDirectory"
import { unpackZipEntry } from "./unpackZipEntry"

/** Unpacks `entry` and verifies its CRC. The caller must bound `entry.byteCount`. */
export async function readZipEntry(
  file: InputFile,
  entry: ZipEntry,
  reportProgress?: ProgressReporter,
): Promise<Uint8Array> {
  // fflate exposes its CRC-32 only as a property of an entry that is being written.
  const checksumStream = new ZipPassThrough(entry.name)
  checksumStream.ondata = () => {}

  const bytes = await unpackZipEntry(file, entry, {
    onChunk: chunk => checksumStream.push(chunk),
    reportProgress,
  })
  checksumStream.push(new Uint8Array(), true)
  if (checksumStream.crc >>> 0 !== entry.crc) throw new BackupError("corrupt_archive")
  return bytes
}
