import { ApiError } from "@/lib/api/ApiError"

import { findErrorCategory, isError } from "./errorCategory"

const MAX_FRAME_COUNT = 12
const IDENTIFIER_PATTERN = /^[A-Za-z_]{1,48}$/
// Hermes writes a frame as "    at saveReading (address at main.jsbundle:1:2345)".
const FRAME_PATTERN = /^ +at (?:([\w$.]{1,48}) \()?.*:(\d{1,9}:\d{1,9})\)?$/

/**
 * One line that is built only from names in the source code and from numbers. A message can quote
 * journal text, an address or a token, so none is copied, and neither is a thrown non-error value.
 */
export function describeError(error: unknown): string {
  if (!isError(error)) return typeof error
  const identifiers = [error.constructor.name, "code" in error && error.code].filter(
    value => typeof value === "string" && IDENTIFIER_PATTERN.test(value),
  )
  const status = error instanceof ApiError && error.details.status
  return [...identifiers, status, findErrorCategory(error), ...listFrames(error)]
    .filter(Boolean)
    .join(" ")
}

/** Returns each frame as "function@line:column", which metro-symbolicate reads. */
function listFrames({ stack = "", message }: Error): string[] {
  // `stack` starts with `message`, whose own lines could have the format of a frame.
  const lines = String(stack).split("\n")
  const messageLines = lines.splice(0, String(message).split("\n").length)
  if (!messageLines.join("\n").endsWith(message)) return []

  return lines
    .flatMap(line => {
      const [, functionName = "anonymous", position] = FRAME_PATTERN.exec(line) ?? []
      return position ? `${functionName}@${position}` : []
    })
    .slice(0, MAX_FRAME_COUNT)
}
