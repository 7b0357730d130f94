import type { Locator, Page } from "@playwright/test"
import type { TFunction } from "i18next"

import type { ReadingType } from "@/lib/records/schemas/reading"
import type { PresetName } from "@/lib/spreads/presets"

import { ScreenDriver } from "./ScreenDriver"

/** Operates the reading editor and the card picker. */
export class EditorDriver extends ScreenDriver {
  readonly searchBox: Locator
  readonly interpretation: Locator

  constructor(page: Page, t: TFunction) {
    super(page, t)
    this.searchBox = page.getByRole("searchbox", { name: t("cardPicker.search") })
    this.interpretation = page.locator("[contenteditable=true]")
  }

  getEmptySlot(): Locator {
    return this.page.getByRole("button", { name: this.t("editor.slots.choose") }).first()
  }

  async openNewReading(): Promise<void> {
    await this.getButton(this.t("reading.new")).click()
    await this.interpretation.waitFor()
  }

  async fillQuestion(question: string): Promise<void> {
    await this.page.getByRole("textbox", { name: this.t("editor.question") }).fill(question)
  }

  async openSpreadChooser(): Promise<void> {
    await this.getButton(new RegExp(`^${this.t("spreads.title")}, `)).click()
  }

  /** For a reading without cards, "three" and "celtic_cross" also open the card picker. */
  async selectType(type: ReadingType): Promise<void> {
    await this.openSpreadChooser()
    await this.page
      .getByRole("radio", { name: this.t(`reading.types.${type}`), exact: true })
      .click()
  }

  async selectPreset(name: PresetName): Promise<void> {
    await this.openSpreadChooser()
    await this.page
      .getByRole("radio", { name: this.t(`spreads.presets.${name}.name`) })
      .last()
      .click()
  }

  async fillCardNote(note: string): Promise<void> {
    await this.page.getByPlaceholder(this.t("editor.card.notePlaceholder")).fill(note)
  }

  async enterCards(line: string): Promise<void> {
    await this.getEmptySlot().click()
    await this.submitCardLine(line)
  }

  async submitCardLine(line: string): Promise<void> {
    await this.searchBox.fill(line)
    await this.searchBox.press("Enter")
  }
}
