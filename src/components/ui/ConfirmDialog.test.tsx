import { render, screen, userEvent } from "@testing-library/react-native"

import "@/lib/i18n/i18n"

import { ConfirmDialog } from "./ConfirmDialog"

it.each([
  ["Delete", ["confirm"]],
  ["Cancel", ["close"]],
])("on %s reports %j", async (buttonName, expectedEvents) => {
  const events: string[] = []
  await render(
    <ConfirmDialog
      isOpen
      title="Delete this reading?"
      confirmLabel="Delete"
      onConfirm={() => events.push("confirm")}
      onClose={() => events.push("close")}
    />,
  )

  await userEvent.press(screen.getByRole("button", { name: buttonName }))

  expect(events).toEqual(expectedEvents)
})

it("cannot be cancelled while its action is running", async () => {
  await render(
    <ConfirmDialog
      isOpen
      isLoading
      title="Delete your account?"
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onClose={jest.fn()}
    />,
  )

  expect(screen.getByRole("button", { name: "Cancel" })).toBeDisabled()
})
