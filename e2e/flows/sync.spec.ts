import { randomUUID } from "node:crypto"

import type { TFunction } from "i18next"

import { startRealServer, type RealServer } from "@test/server/startRealServer"

import { AccountDriver } from "../support/AccountDriver"
import type { AppDriver } from "../support/AppDriver"
import { buildPhotoFile } from "../support/buildPhotoFile"
import { EditorDriver } from "../support/EditorDriver"
import { expect, test } from "../support/fixtures"

let server: RealServer
let email: string

test.describe.configure({ mode: "default" })
test.beforeAll(async () => {
  server = await startRealServer()
})
test.afterAll(() => server.stop())
test.beforeEach(() => {
  email = `${randomUUID()}@example.com`
})

const getReadingRow = ({ page }: AppDriver, name: string) => page.getByRole("button", { name })

async function signInFromHome(app: AppDriver, t: TFunction) {
  const account = new AccountDriver(app.page, t)
  await account.openSettings()
  await account.signIn(server, email)
  await app.goBack()
  return account
}

async function saveAndReturnHome(editor: EditorDriver) {
  await editor.getButton("Save").click()
  await editor.getButton("Edit").waitFor()
  await editor.getButton("Back").click()
}

async function recordReading(app: AppDriver, t: TFunction, question: string, photoHue?: number) {
  const editor = new EditorDriver(app.page, t)
  await editor.openNewReading()
  await editor.fillQuestion(question)
  await editor.enterCards("The Moon")
  if (photoHue) {
    await app.chooseFiles(editor.getButton("Gallery"), buildPhotoFile(photoHue))
    await editor.getButton("Remove photo 1").waitFor()
  }
  await saveAndReturnHome(editor)
}

test("a guest's three readings and their photos reach a second phone", async ({
  openApp,
  openSecondPhone,
  t,
}) => {
  const questions = ["What is ending?", "What is beginning?", "What stays?"]
  const phone = await openApp({ apiUrl: server.url })
  for (const question of questions) await recordReading(phone, t, question, 200)
  await signInFromHome(phone, t)

  const secondPhone = await openSecondPhone({ apiUrl: server.url })
  const secondAccount = await signInFromHome(secondPhone, t)

  for (const question of questions) {
    await getReadingRow(secondPhone, question).click()
    const image = secondAccount.getButton("Photo 1 of 1").locator("img")
    await expect(image).toHaveJSProperty("naturalWidth", 1600)
    await secondPhone.goBack()
  }
})

test("an offline create, edit and delete reach the server on reconnecting", async ({
  openApp,
  openSecondPhone,
  page,
  t,
}) => {
  const phone = await openApp({ apiUrl: server.url })
  const editor = new EditorDriver(page, t)
  await recordReading(phone, t, "To edit")
  await recordReading(phone, t, "To delete")
  const account = await signInFromHome(phone, t)

  await page.context().setOffline(true)
  await recordReading(phone, t, "Created offline")
  await getReadingRow(phone, "To edit").click()
  await editor.getButton("Edit").click()
  await editor.fillQuestion("Edited offline")
  await saveAndReturnHome(editor)
  await getReadingRow(phone, "To delete").click()
  await editor.getButton("Delete").click()
  await editor.getButton("Delete reading").click()
  await account.openSettings()
  await expect(page.getByText("3 changes waiting")).toBeVisible()
  await page.context().setOffline(false)
  await expect(account.getSyncRow("synced")).toBeVisible({ timeout: 60_000 })

  const secondPhone = await openSecondPhone({ apiUrl: server.url })
  await signInFromHome(secondPhone, t)
  await expect(getReadingRow(secondPhone, "The Moon")).toHaveCount(2)
  await expect(getReadingRow(secondPhone, "Created offline")).toBeVisible()
  await expect(getReadingRow(secondPhone, "Edited offline")).toBeVisible()
})

test("deletion signs both phones out, and a fresh sign-in finds an empty account", async ({
  openApp,
  openSecondPhone,
  page,
  t,
}) => {
  const phone = await openApp({ apiUrl: server.url, journal: "sample" })
  const account = await signInFromHome(phone, t)
  const secondPhone = await openSecondPhone({ apiUrl: server.url })
  const secondAccount = await signInFromHome(secondPhone, t)

  await account.openSettings()
  await account.getSyncRow("synced").click()
  await account.getButton("Delete account").click()
  await account.getButton("Delete my account").click()
  await expect(page.getByRole("heading", { name: "Your account has been deleted" })).toBeVisible()

  await secondPhone.restart()
  await expect(secondPhone.page.getByText("Your account has been deleted")).toBeVisible()
  await secondAccount.openSettings()
  await secondAccount.openSignIn()
  await secondAccount.submitEmail(email)
  await secondAccount.enterSentCode(server, email)
  await secondAccount.getButton("Leave out").click()
  await expect(secondAccount.getSyncRow("synced")).toBeVisible()
  await secondPhone.goBack()
  await expect(secondPhone.page.getByText("Your first page is waiting")).toBeVisible()
})
