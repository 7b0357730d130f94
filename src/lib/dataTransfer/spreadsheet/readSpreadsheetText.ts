import type { InputFile } from "@/lib/services"

import { ImportError } from "./format/errors"
import { MAX_FILE_BYTE_COUNT } from "./format/types"

export async function readSpreadsheetText(file: InputFile): Promise<string> {
  if (file.byteCount > MAX_FILE_BYTE_COUNT) throw new ImportError("file_too_large")

  const bytes = await file.readBytes(0, file.byteCount)
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes)
  } catch {
    throw new ImportError("invalid_encoding")
  }
}
