import { act, render, screen } from "@testing-library/react-native"
import Toast from "react-native-toast-message"

import { showToast } from "./showToast"
import { ToastHost } from "./ToastHost"

it("shows the message", async () => {
  await render(<ToastHost />)

  await act(() => showToast("Deck saved"))

  expect(screen.getByText("Deck saved")).toBeOnTheScreen()
})

it("removes a hidden toast from the accessibility tree", async () => {
  await render(<ToastHost />)
  await act(() => showToast("Deck saved"))

  await act(() => Toast.hide())

  expect(screen.queryByText("Deck saved")).toBeNull()
})
