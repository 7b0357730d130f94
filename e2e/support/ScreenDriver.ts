import type { Locator, Page } from "@playwright/test"
import type { TFunction } from "i18next"

export class ScreenDriver {
  constructor(
    protected readonly page: Page,
    protected readonly t: TFunction,
  ) {}

  /** The last match is on the topmost screen or dialog. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true }).last()
  }
}
