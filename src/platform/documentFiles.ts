import { FileMode, type File } from "expo-file-system"

import type { InputFile, OutputFile } from "@/lib/services"

export function createInputFile(file: File): InputFile {
  return {
    name: file.name,
    byteCount: file.size,
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly)
      try {
        handle.offset = offset
        return await handle.readBytes(length)
      } finally {
        handle.close()
      }
    },
  }
}

export function createOutputFile(file: File): OutputFile {
  file.create()
  const handle = file.open(FileMode.WriteOnly)
  let isOpen = true

  function closeHandle(): void {
    if (isOpen) handle.close()
    isOpen = false
  }

  return {
    appendBytes: bytes => handle.writeBytes(bytes),
    async close() {
      closeHandle()
      return file.uri
    },
    async discard() {
      closeHandle()
      if (file.exists) file.delete()
    },
  }
}
