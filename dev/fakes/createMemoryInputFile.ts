import type { InputFile } from "@/lib/services"

/** String content is encoded as UTF-8. */
export function createMemoryInputFile(name: string, content: Uint8Array | string): InputFile {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  }
}
