import { QueryClientProvider } from "@tanstack/react-query"
import { render, screen, waitFor } from "@testing-library/react-native"
import type { ReactElement } from "react"

import { JournalProvider } from "@/components/startup/JournalProvider"
import { Text } from "@/components/ui/Text"
import { refreshJournalQueries } from "@/lib/records/queries"
import { ServicesContext } from "@/lib/services"
import { createQueryClient } from "@/lib/startup/queries"
import { buildPhoto } from "@test/factories"
import { createTestDevice } from "@test/renderApp"

import { PhotoImage } from "./PhotoImage"

const PHOTO_ID = buildPhoto().id

async function renderPhoto(photo: ReactElement): Promise<{ storeFile: () => Promise<void> }> {
  const { services, database } = await createTestDevice()
  const queryClient = createQueryClient(services.logger)
  await render(
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <JournalProvider database={database}>{photo}</JournalProvider>
      </QueryClientProvider>
    </ServicesContext>,
  )

  return {
    async storeFile() {
      await services.photoFiles.writeBytes(PHOTO_ID, Uint8Array.of(0xff, 0xd8))
      refreshJournalQueries(queryClient)
    },
  }
}

it("labels a photo whose file is absent", async () => {
  await renderPhoto(<PhotoImage photoId={PHOTO_ID} className="size-20" />)

  expect(await screen.findByText("Photo not here yet")).toBeOnTheScreen()
})

it("replaces the placeholder once the file has arrived and the journal is refreshed", async () => {
  const { storeFile } = await renderPhoto(
    <PhotoImage photoId={PHOTO_ID} className="size-20" placeholder={<Text>Absent</Text>} />,
  )
  const placeholder = await screen.findByText("Absent", { includeHiddenElements: true })

  await storeFile()

  await waitFor(() => expect(placeholder).not.toBeOnTheScreen())
})

it.each([
  { isZoomable: false, expected: true },
  { isZoomable: true, expected: false },
])(
  "sets allowDownscaling to $expected for isZoomable $isZoomable",
  async ({ isZoomable, expected }) => {
    const { storeFile } = await renderPhoto(
      <PhotoImage
        photoId={PHOTO_ID}
        className="size-20"
        isZoomable={isZoomable}
        placeholder={<Text>Absent</Text>}
      />,
    )
    await screen.findByText("Absent", { includeHiddenElements: true })

    await storeFile()

    await waitFor(() => {
      const [image] = screen.container.queryAll(({ props }) => props.recyclingKey === PHOTO_ID)
      expect(image).toHaveProp("allowDownscaling", expected)
    })
  },
)
