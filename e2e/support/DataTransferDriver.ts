import { readFile } from "node:fs/promises"

import type { Locator } from "@playwright/test"
import type { TFunction } from "i18next"

import type { AppDriver } from "./AppDriver"
import { buildPhotoFile } from "./buildPhotoFile"
import { EditorDriver } from "./EditorDriver"

/** Operates the screen "Export and import". */
export class DataTransferDriver {
  constructor(
    private readonly app: AppDriver,
    private readonly t: TFunction,
  ) {}

  getButton(name: string): Locator {
    return this.app.page.getByRole("button", { name }).last()
  }

  /** Starts on Home and ends on the reading's detail. */
  async saveReadingWithPhoto(question: string): Promise<void> {
    const editor = new EditorDriver(this.app.page, this.t)
    await editor.openNewReading()
    await editor.fillQuestion(question)
    await editor.enterCards("tower")
    await this.app.chooseFiles(
      editor.getButton(this.t("photos.sources.gallery")),
      buildPhotoFile(20),
    )
    await editor.getButton(this.t("common.save")).click()
    await editor.getButton(this.t("common.edit")).waitFor()
  }

  /** Starts on Home. */
  async openScreen(): Promise<void> {
    await this.getButton(this.t("settings.title")).click()
    await this.getButton(this.t("settings.dataTransfer")).click()
  }

  async downloadResult(): Promise<Buffer> {
    const [download] = await Promise.all([
      this.app.page.waitForEvent("download"),
      this.getButton(this.t("exporting.save")).click(),
    ])
    await this.getButton(this.t("common.done")).click()
    return readFile(await download.path())
  }

  pickBackup(buffer: Buffer): Promise<void> {
    const file = { name: "backup.zip", mimeType: "application/zip", buffer }
    return this.app.chooseFiles(this.getButton(this.t("exporting.restore.label")), file)
  }
}
