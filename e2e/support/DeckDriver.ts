import { ScreenDriver } from "./ScreenDriver"

export class DeckDriver extends ScreenDriver {
  async openDeck(name: string): Promise<void> {
    await this.page.getByRole("tab", { name: this.t("tabs.Decks"), exact: true }).click()
    await this.getButton(new RegExp(`^${name}`)).click()
    await this.getButton(this.t("decks.detail.read")).waitFor()
  }

  openSection(section: "cards" | "readings" | "notes"): Promise<void> {
    return this.page.getByRole("tab", { name: this.t(`decks.detail.sections.${section}`) }).click()
  }
}
