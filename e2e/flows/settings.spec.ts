import { expect, test } from "../support/fixtures"

const DARK_FOREGROUND_COLOR = "rgb(244, 239, 230)"

test("the dark appearance overrides the device's and survives a restart", async ({
  openApp,
  page,
}) => {
  const app = await openApp()
  await page.getByRole("button", { name: "Settings" }).click()
  await page.getByRole("button", { name: "Appearance, System" }).click()
  await page.getByRole("radio", { name: "Dark" }).click()
  await expect(page.getByRole("button", { name: "Appearance, Dark" })).toBeVisible()

  await app.restart()

  await expect(page.getByRole("heading", { name: /Wren/ })).toHaveCSS(
    "color",
    DARK_FOREGROUND_COLOR,
  )
})
