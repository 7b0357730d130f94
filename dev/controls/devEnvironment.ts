import type { LegalUrls, Services } from "@/lib/services"

import { createDevServices, type DevEnvironment } from "./createDevServices"
import { loadDevSettings } from "./devSettings"
import { runStartupActions } from "./runDevAction"

const SERVER_PORT = 8000

export const DEV_LEGAL_URLS: LegalUrls = {
  terms: "https://example.com/terms",
  privacy: "https://example.com/privacy",
}

export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${SERVER_PORT}`
}

export async function startDevEnvironment(
  baseServices: Omit<Services, "billing" | "oauth">,
  deleteDatabase: () => Promise<void>,
): Promise<DevEnvironment> {
  await loadDevSettings()
  const environment = { services: createDevServices(baseServices), deleteDatabase }
  await runStartupActions(environment)
  return environment
}
