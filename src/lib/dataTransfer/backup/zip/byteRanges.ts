import { BackupError } from "@/lib/dataTransfer/BackupError"
import type { InputFile } from "@/lib/services"

/** The signature of an entry's local header, and therefore the first four bytes of an archive. */
export const LOCAL_HEADER_SIGNATURE = 0x04034b50

/** `offset` and `length` come from the archive, so a range outside the file means corruption. */
export async function readRange(
  file: InputFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > file.byteCount) throw new BackupError("corrupt_archive")
  return file.readBytes(offset, length)
}

/** Reads a little-endian field of `byteCount` bytes. */
export function readUnsignedInteger(
  bytes: Uint8Array,
  offset: number,
  byteCount: 2 | 4 | 8,
): number {
  if (offset + byteCount > bytes.length) throw new BackupError("corrupt_archive")
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0)
}
