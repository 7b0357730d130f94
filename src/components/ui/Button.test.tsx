import { render, screen, userEvent } from "@testing-library/react-native"

import "@/lib/i18n/i18n"

import { Button } from "./Button"

it.each([
  [{}, 1],
  [{ isDisabled: true }, 0],
  [{ isLoading: true }, 0],
])("with %j handles a press %i times", async (stateProps, expectedCount) => {
  const onPress = jest.fn()
  await render(<Button label="Save" onPress={onPress} {...stateProps} />)

  await userEvent.press(screen.getByRole("button", { name: "Save" }))

  expect(onPress).toHaveBeenCalledTimes(expectedCount)
})
