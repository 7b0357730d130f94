import { expect, type Locator, type Page } from "@playwright/test"
import type { TFunction } from "i18next"

import type { SyncOverview } from "@/lib/account/sync/overview"

import { ScreenDriver } from "./ScreenDriver"

type CodeSource = { readSignInCode(email: string): Promise<string> }

/** Operates the sign-in and account screens. */
export class AccountDriver extends ScreenDriver {
  readonly codeField: Locator

  constructor(page: Page, t: TFunction) {
    super(page, t)
    this.codeField = page.getByRole("textbox", { name: t("account.code.label") })
  }

  /** The row in Settings, once it reports `state`. */
  getSyncRow(state: SyncOverview["kind"]): Locator {
    const name = new RegExp(`^${this.t(`sync.states.${state}.title`)}`)
    return this.page.getByRole("button", { name })
  }

  async openSettings(): Promise<void> {
    await this.getButton(this.t("home.settings")).click()
  }

  /** From Settings. */
  async openSignIn(): Promise<void> {
    await this.page.getByRole("button", { name: `, ${this.t("account.signIn.action")}` }).click()
  }

  async submitEmail(email: string): Promise<void> {
    await this.page.getByRole("textbox", { name: this.t("account.signIn.emailLabel") }).fill(email)
    await this.getButton(this.t("account.signIn.sendCode")).click()
  }

  async enterSentCode(server: CodeSource, email: string): Promise<void> {
    await this.codeField.waitFor()
    await this.codeField.fill(await server.readSignInCode(email))
  }

  /** From Settings. Returns there once the first sync is complete. */
  async signIn(server: CodeSource, email: string): Promise<void> {
    await this.openSignIn()
    await this.submitEmail(email)
    await this.enterSentCode(server, email)
    await expect(this.getSyncRow("synced")).toBeVisible()
  }
}
