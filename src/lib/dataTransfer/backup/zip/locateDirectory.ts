import { BackupError } from "@/lib/dataTransfer/BackupError"
import type { InputFile } from "@/lib/services"

import { LOCAL_HEADER_SIGNATURE, readRange, readUnsignedInteger } from "./byteRanges"

const END_RECORD = { signature: 0x06054b50, length: 22, directoryLength: 12, directoryOffset: 16 }
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20, endRecordOffset: 8 }
const ZIP64_END_RECORD = { length: 56, directoryLength: 40, directoryOffset: 48 }
const MAX_COMMENT_LENGTH = 0xffff
const MAX_TAIL_LENGTH = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH

type ByteRange = { offset: number; length: number }

/** Finds the central directory through the end record, which only a comment can follow. */
export async function locateDirectory(file: InputFile): Promise<ByteRange> {
  if (file.byteCount < END_RECORD.length) throw new BackupError("not_a_backup")

  const tailLength = Math.min(file.byteCount, MAX_TAIL_LENGTH)
  const tail = await readRange(file, file.byteCount - tailLength, tailLength)
  const endOffset = findEndRecord(tail)
  if (endOffset === null) {
    const isZip = hasSignature(await readRange(file, 0, 4), 0, LOCAL_HEADER_SIGNATURE)
    throw new BackupError(isZip ? "truncated_archive" : "not_a_backup")
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.length
  if (locatorOffset >= 0 && hasSignature(tail, locatorOffset, ZIP64_LOCATOR.signature)) {
    return locateZip64Directory(file, tail.subarray(locatorOffset))
  }
  return {
    offset: readUnsignedInteger(tail, endOffset + END_RECORD.directoryOffset, 4),
    length: readUnsignedInteger(tail, endOffset + END_RECORD.directoryLength, 4),
  }
}

async function locateZip64Directory(file: InputFile, locator: Uint8Array): Promise<ByteRange> {
  const endOffset = readUnsignedInteger(locator, ZIP64_LOCATOR.endRecordOffset, 8)
  const endRecord = await readRange(file, endOffset, ZIP64_END_RECORD.length)
  return {
    offset: readUnsignedInteger(endRecord, ZIP64_END_RECORD.directoryOffset, 8),
    length: readUnsignedInteger(endRecord, ZIP64_END_RECORD.directoryLength, 8),
  }
}

function findEndRecord(tail: Uint8Array): number | null {
  for (let offset = tail.length - END_RECORD.length; offset >= 0; offset--) {
    if (hasSignature(tail, offset, END_RECORD.signature)) return offset
  }
  return null
}

function hasSignature(bytes: Uint8Array, offset: number, signature: number): boolean {
  return readUnsignedInteger(bytes, offset, 4) === signature
}
