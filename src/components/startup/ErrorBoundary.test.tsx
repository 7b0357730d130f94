import { render, screen } from "@testing-library/react-native"

import { ErrorBoundary } from "./ErrorBoundary"

function FailingComponent(): never {
  throw new Error("Render failed")
}

it("replaces a screen that throws with a message", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {})

  await render(
    <ErrorBoundary>
      <FailingComponent />
    </ErrorBoundary>,
  )

  expect(screen.getByText("Everything you saved is still here.")).toBeOnTheScreen()
})
