import { test as baseTest, expect, type BrowserContext, type Page } from "@playwright/test"
import type { TFunction } from "i18next"

import { i18n } from "@/lib/i18n/i18n"

import { AppDriver } from "./AppDriver"
import { recordConsoleProblems } from "./consoleProblems"
import { seedInitialState, type InitialState } from "./initialState"

export type PhoneOptions = { safeAreaInsets: { top: number; bottom: number } }

type OpenApp = (initialState?: InitialState) => Promise<AppDriver>

type Fixtures = {
  /** Translates into the project's language. */
  t: TFunction
  /** Opens the app in the test's `page`. */
  openApp: OpenApp
  /** Opens the app in a new browser context, which shares no storage with the first. */
  openSecondPhone: OpenApp
  startApp: (page: Page, initialState?: InitialState) => Promise<AppDriver>
}

export const test = baseTest.extend<PhoneOptions & Fixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  t: ({ locale }, provide) => provide(i18n.getFixedT(locale ?? "en")),

  startApp: async ({ t, baseURL, safeAreaInsets }, provide) => {
    const consoleProblems: string[] = []
    await provide(async (page, initialState = {}) => {
      recordConsoleProblems(page.context(), consoleProblems)
      const devTools = await page.context().newCDPSession(page)
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets })
      await devTools.send("Storage.clearDataForOrigin", { origin: baseURL!, storageTypes: "all" })
      await seedInitialState(page, initialState)
      await page.goto("/")
      const app = new AppDriver(page, t)
      await app.waitUntilStarted()
      return app
    })
    expect(consoleProblems, "console errors and warnings").toEqual([])
  },

  openApp: ({ page, startApp }, provide) => provide(initialState => startApp(page, initialState)),

  openSecondPhone: async ({ browser, startApp }, provide) => {
    const contexts: BrowserContext[] = []
    await provide(async initialState => {
      const context = await browser.newContext()
      contexts.push(context)
      return startApp(await context.newPage(), initialState)
    })
    await Promise.all(contexts.map(context => context.close()))
  },
})

export { expect }
