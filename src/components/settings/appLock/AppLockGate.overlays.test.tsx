import "@/lib/i18n/i18n"

import { QueryClientProvider } from "@tanstack/react-query"
import { render, screen } from "@testing-library/react-native"
import { useEffect, type ReactNode } from "react"
import { Platform } from "react-native"

import { Dialog } from "@/components/ui/Dialog"
import { Sheet } from "@/components/ui/Sheet"
import { ServicesContext, useServices } from "@/lib/services"
import { createQueryClient } from "@/lib/startup/queries"
import { createLockedDevice, LOCK_TITLE, simulateBackgroundPeriod, unlockApp } from "@test/appLock"

import { AppLockGate } from "./AppLockGate"

const JOURNAL_TEXT = "What am I avoiding?"

function ShareOnMount() {
  const { documents } = useServices()
  useEffect(() => void documents.shareFile("reading.pdf", "application/pdf"), [documents])
  return null
}

async function renderUnlockedGate(children: ReactNode = null) {
  const device = await createLockedDevice()
  const shareFile = jest
    .spyOn(device.services.documents, "shareFile")
    .mockReturnValue(new Promise(() => {}))
  const queryClient = createQueryClient(device.services.logger)
  await render(<>{children}</>, {
    wrapper: props => (
      <ServicesContext value={device.services}>
        <QueryClientProvider client={queryClient}>
          <AppLockGate {...props} />
        </QueryClientProvider>
      </ServicesContext>
    ),
  })
  await unlockApp(device)
  return { device, shareFile }
}

function queryJournalText() {
  return screen.queryByText(JOURNAL_TEXT, { includeHiddenElements: true })
}

describe.each([
  ["dialog", Dialog],
  ["sheet", Sheet],
])("a %s", (_name, Component) => {
  const overlay = <Component isOpen title={JOURNAL_TEXT} onClose={() => {}} />

  it("does not open while the app is locked", async () => {
    const { device } = await renderUnlockedGate()
    await simulateBackgroundPeriod(device, 60)

    await screen.rerender(overlay)

    expect(queryJournalText()).toBeNull()
  })

  it("opens after the unlock", async () => {
    const { device } = await renderUnlockedGate()
    await simulateBackgroundPeriod(device, 60)
    await screen.rerender(overlay)

    await unlockApp(device)

    expect(queryJournalText()).toBeOnTheScreen()
  })

  it("stays mounted under the lock if it was open before", async () => {
    const { device } = await renderUnlockedGate(overlay)

    await simulateBackgroundPeriod(device, 60)

    expect(queryJournalText()).toBeOnTheScreen()
  })
})

describe("the share sheet", () => {
  it("does not open while the app is locked", async () => {
    const { device, shareFile } = await renderUnlockedGate()
    await simulateBackgroundPeriod(device, 60)

    await screen.rerender(<ShareOnMount />)

    expect(shareFile).not.toHaveBeenCalled()
  })

  it("opens after the unlock", async () => {
    const { device, shareFile } = await renderUnlockedGate()
    await simulateBackgroundPeriod(device, 60)
    await screen.rerender(<ShareOnMount />)

    await unlockApp(device)

    expect(shareFile).toHaveBeenCalledTimes(1)
  })

  it("extends the lock's timeout on Android only", async () => {
    const { device } = await renderUnlockedGate(<ShareOnMount />)

    await simulateBackgroundPeriod(device, 300)

    expect(screen.queryAllByText(LOCK_TITLE)).toHaveLength(Platform.OS === "android" ? 0 : 1)
  })
})
