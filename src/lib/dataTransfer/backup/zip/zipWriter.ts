import { buf as computeCrc32 } from "crc-32"
import { Zip, ZipDeflate, UnzipPassThrough, type ZipInputFile } from "fflate"

import { BackupError } from "@/lib/dataTransfer/BackupError"
import type { OutputFile } from "@/lib/services"

/** The fastest level. Text is a small part of a backup that has photos. */
const DEFLATE_LEVEL = 1
/** fflate writes no ZIP64 fields, so a larger offset would overflow. */
const MAX_ARCHIVE_BYTE_COUNT = 2 ** 32 - 1

type TextEntryWriter = {
  appendText(text: string): Promise<void>
  /** The uncompressed size so far. */
  getByteCount(): number
  close(): Promise<void>
}

/** Close each entry before adding the next: fflate buffers an entry until its predecessor ends. */
export type ZipWriter = {
  openTextEntry(name: string): TextEntryWriter
  addStoredEntry(name: string, bytes: Uint8Array): Promise<void>
  /** Returns the URI of the complete file. */
  close(): Promise<string>
}

export function createZipWriter(file: OutputFile, modifiedAt: Date): ZipWriter {
  const pendingChunks: Uint8Array[] = []
  let byteCount = 0
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    pendingChunks.push(chunk)
  })

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      byteCount += chunk.length
      if (byteCount > MAX_ARCHIVE_BYTE_COUNT) throw new BackupError("size_limit_exceeded")
      await file.appendBytes(chunk)
    }
  }

  function addEntry<Entry extends ZipInputFile>(entry: Entry): Entry {
    entry.mtime = modifiedAt
    zip.add(entry)
    return entry
  }

  return {
    openTextEntry(name) {
      const entry = addEntry(new ZipDeflate(name, { level: DEFLATE_LEVEL }))
      return {
        async appendText(text) {
          entry.push(new TextEncoder().encode(text))
          await flushChunks()
        },
        getByteCount: () => entry.size,
        async close() {
          entry.push(new Uint8Array(), true)
          await flushChunks()
        },
      }
    },
    async addStoredEntry(name, bytes) {
      const entry = addEntry<ZipInputFile>({
        filename: name,
        size: bytes.length,
        crc: computeCrc32(bytes),
        compression: UnzipPassThrough.compression,
      })
      entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true)
      await flushChunks()
    },
    async close() {
      zip.end()
      await flushChunks()
      return file.close()
    },
  }
}
