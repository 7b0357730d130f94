import { render, screen, userEvent } from "@testing-library/react-native"

import "@/lib/i18n/i18n"

import { OptionSheet } from "./OptionSheet"
import { FontScaleLimitContext } from "./Text"

const OPTIONS = [
  { value: "daily", label: "Daily" },
  { value: "weekly", label: "Weekly" },
]

async function renderSheet(isOpen: boolean) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() }
  await render(
    <OptionSheet isOpen={isOpen} title="Pace" options={OPTIONS} value="daily" {...handlers} />,
  )
  return handlers
}

it("renders nothing while closed", async () => {
  await renderSheet(false)

  expect(screen.queryByText("Pace")).toBeNull()
})

it("marks the current value as checked", async () => {
  await renderSheet(true)

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Daily")
})

it("reports a choice and closes", async () => {
  const { onChange, onClose } = await renderSheet(true)

  await userEvent.press(screen.getByRole("radio", { name: "Weekly" }))

  expect(onChange).toHaveBeenCalledWith("weekly")
  expect(onClose).toHaveBeenCalledTimes(1)
})

// The library's mock never lays out or closes, like a sheet that fails to open.
it("closes on a tap behind a sheet that has not opened", async () => {
  const { onClose } = await renderSheet(true)

  await userEvent.press(screen.getByTestId("sheet-dismiss-area", { includeHiddenElements: true }))

  expect(onClose).toHaveBeenCalledTimes(1)
})

it("does not inherit the font scale limit of the bar that opens it", async () => {
  await render(
    <FontScaleLimitContext value={1.3}>
      <OptionSheet
        isOpen
        title="Pace"
        options={OPTIONS}
        value="daily"
        onChange={jest.fn()}
        onClose={jest.fn()}
      />
    </FontScaleLimitContext>,
  )

  expect(screen.getByText("Weekly")).not.toHaveProp("maxFontSizeMultiplier", 1.3)
})
