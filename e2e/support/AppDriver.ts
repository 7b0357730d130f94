import type { FileChooser, Locator, Page } from "@playwright/test"
import type { TFunction } from "i18next"

import type { DevActionId } from "@dev/controls/devActions"

import { captureScreen } from "./captureScreen"

/** Operates one simulated phone. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly t: TFunction,
  ) {}

  async waitUntilStarted(): Promise<void> {
    await this.page.waitForFunction(
      () => window.previewControls && document.body.innerText.trim(),
      null,
      { timeout: 60_000 },
    )
  }

  /** Discards everything in memory, as when the system kills the app. */
  async restart(): Promise<void> {
    await this.page.reload()
    await this.waitUntilStarted()
  }

  async runAction(actionId: DevActionId): Promise<void> {
    const result = await this.page.evaluate(id => window.previewControls!.runAction(id), actionId)
    if (result.requiresRestart) await this.restart()
  }

  async advanceClock(milliseconds: number): Promise<void> {
    await this.page.evaluate(value => window.previewControls!.advanceClock(value), milliseconds)
  }

  async setAppState(appState: "active" | "background"): Promise<void> {
    await this.page.evaluate(
      value => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true })
        document.dispatchEvent(new Event("visibilitychange", { bubbles: true }))
      },
      appState === "active" ? "visible" : "hidden",
    )
  }

  async openTab(tab: "Home" | "Journal" | "Calendar" | "Statistics" | "Decks"): Promise<void> {
    await this.page.getByRole("tab", { name: this.t(`tabs.${tab}`), exact: true }).click()
  }

  async goBack(): Promise<void> {
    await this.page
      .getByRole("button", { name: this.t("common.back"), exact: true })
      .last()
      .click()
  }

  /** Presses `trigger`, which opens the photo or file picker, and selects `files`. */
  async chooseFiles(
    trigger: Locator,
    files: Parameters<FileChooser["setFiles"]>[0],
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), trigger.click()])
    await chooser.setFiles(files)
  }

  /** Fills in and confirms the open picker. `date` is "YYYY-MM-DD" and `time` is "HH:mm". */
  async submitDateTimePicker({ date, time }: { date?: string; time?: string }): Promise<void> {
    const dialog = this.page.getByRole("dialog").last()
    if (date) await dialog.locator("input[type=date]").fill(date)
    if (time) await dialog.locator("input[type=time]").fill(time)
    await dialog.getByRole("button", { name: this.t("common.done") }).click()
  }

  /** Starts on Home and ends on Settings. */
  async enableAppLock(): Promise<void> {
    const name = this.t("appLock.label")
    await this.page.getByRole("button", { name: this.t("settings.title") }).click()
    await this.page.getByRole("switch", { name }).click()
    await this.page.getByRole("switch", { name, checked: true }).waitFor()
  }

  captureScreen(name: string): Promise<void> {
    return captureScreen(this.page, name)
  }
}
