import type { BrowserContext, ConsoleMessage } from "@playwright/test"

/** Appends the context's uncaught errors, console errors and console warnings to `problems`. */
export function recordConsoleProblems(context: BrowserContext, problems: string[]): void {
  context.on("weberror", webError =>
    problems.push(webError.error().stack ?? String(webError.error())),
  )
  context.on("console", message => {
    const isProblem = ["error", "warning"].includes(message.type())
    if (isProblem && !isFailedApiRequest(message)) problems.push(message.text())
  })
}

// Chromium itself logs every rejected or unreachable request, also one that the app handles.
function isFailedApiRequest(message: ConsoleMessage): boolean {
  const pageOrigin = URL.parse(message.page()?.url() ?? "")?.origin
  const requestOrigin = URL.parse(message.location().url)?.origin
  return message.text().startsWith("Failed to load resource") && requestOrigin !== pageOrigin
}
