import { defineConfig } from "@playwright/test"

import { findChromiumPath } from "./e2e/support/chromium"
import type { PhoneOptions } from "./e2e/support/fixtures"

const HOST = "127.0.0.1"
const port = Number(process.env.E2E_PORT ?? 8090)
const baseURL = `http://${HOST}:${port}`
const executablePath = findChromiumPath()

const SCREENSHOT_OPTIONS = {
  // CI needs the accessibility scans, and a quarter of the pixels encodes faster.
  deviceScaleFactor: process.env.CI ? 1 : 2,
  safeAreaInsets: { top: 47, bottom: 34 },
}

export default defineConfig<PhoneOptions>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? "125%" : undefined,
  reporter: "list",
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    // Keeps the compiled bundle between tests. The `startApp` fixture clears the storage.
    reuseContext: true,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    // A test's page closes before optimized code repays its compilation, and streaming would parse
    // the bundle again although it is cached.
    launchOptions: {
      executablePath,
      args: ["--disable-gpu", "--js-flags=--max-opt=1 --liftoff-only --no-script-streaming"],
    },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    {
      name: "benchmark",
      testDir: "benchmarks",
      use: { reuseContext: false, launchOptions: { executablePath, args: ["--disable-gpu"] } },
    },
    {
      name: "screenshots-light",
      testDir: "e2e/screens",
      use: { ...SCREENSHOT_OPTIONS, colorScheme: "light" },
    },
    {
      name: "screenshots-dark",
      testDir: "e2e/screens",
      use: { ...SCREENSHOT_OPTIONS, colorScheme: "dark" },
    },
    {
      name: "screenshots-small",
      testDir: "e2e/screens",
      // The roles, labels and colours are those of the light project.
      metadata: { isAccessibilityScanSkipped: true },
      use: {
        ...SCREENSHOT_OPTIONS,
        viewport: { width: 320, height: 568 },
        safeAreaInsets: { top: 20, bottom: 0 },
        locale: "de-DE",
      },
    },
  ],
  webServer: [
    {
      command: `sirv dev/dist-web --single --quiet --host ${HOST} --port ${port}`,
      url: baseURL,
    },
  ],
})
