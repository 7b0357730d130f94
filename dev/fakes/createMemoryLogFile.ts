import type { LogFile } from "@/lib/logging/createLogger"

export function createMemoryLogFile(initialText = ""): LogFile {
  let storedText = initialText

  return {
    readText: () => storedText,
    writeText(text) {
      storedText = text
    },
  }
}
