import { QueryClientProvider } from "@tanstack/react-query"
import { render, screen } from "@testing-library/react-native"

import { ServicesContext, type Logger } from "@/lib/services"
import { createQueryClient } from "@/lib/startup/queries"
import { createTestServices } from "@test/createTestServices"

import { ErrorBoundary } from "./ErrorBoundary"

function FailingComponent(): never {
  throw new Error("Render failed")
}

async function renderFailingComponent(): Promise<Logger> {
  const services = createTestServices()
  jest.spyOn(console, "error").mockImplementation(() => {})
  await render(
    <ServicesContext value={services}>
      <QueryClientProvider client={createQueryClient(services.logger)}>
        <ErrorBoundary logger={services.logger}>
          <FailingComponent />
        </ErrorBoundary>
      </QueryClientProvider>
    </ServicesContext>,
  )
  return services.logger
}

it("replaces a screen that throws with a message", async () => {
  await renderFailingComponent()

  expect(screen.getByText("Everything you saved is still here.")).toBeOnTheScreen()
})

it("logs the error", async () => {
  const logger = await renderFailingComponent()

  expect(logger.readLog()).toContain("x1 render Error FailingComponent@")
})
