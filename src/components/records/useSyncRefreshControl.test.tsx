import { act, screen } from "@testing-library/react-native"

import { EMAIL, renderAccount, setUpInMemoryServer } from "@test/account"
import { createTestDevice, pressButton } from "@test/renderApp"
import { createSignedInDevice } from "@test/sync/SyncDevice"

const server = setUpInMemoryServer()

it("shows another device's reading after a pull-to-refresh on Home", async () => {
  await renderAccount(await createTestDevice({ apiUrl: server.url }))
  await pressButton("Back")
  await pressButton("Back")
  const tablet = await createSignedInDevice(server.url, EMAIL)
  await tablet.insertReading({ question: "From the tablet" })
  await tablet.runCycle()

  // The gesture has no role or label, and Jest's RefreshControl drops its props.
  const [scrollView] = screen.container.queryAll(node => Boolean(node.props.refreshControl))
  await act(async () => scrollView.props.refreshControl.props.onRefresh())

  expect(await screen.findByRole("button", { name: /From the tablet/ })).toBeOnTheScreen()
})
