import { QueryClientProvider } from "@tanstack/react-query"
import { render, screen, waitFor } from "@testing-library/react-native"

import { Text } from "@/components/ui/Text"
import { DatabaseContext } from "@/lib/journal/context"
import { refreshJournalQueries } from "@/lib/journal/queries"
import { ServicesContext } from "@/lib/services"
import { createQueryClient } from "@/lib/startup/createQueryClient"
import { buildPhoto } from "@test/factories"
import { createTestDevice } from "@test/renderApp"

import { PhotoImage } from "./PhotoImage"

it("replaces the placeholder once the file has arrived and the journal is refreshed", async () => {
  const { services, database } = await createTestDevice()
  const queryClient = createQueryClient()
  const { id } = buildPhoto()
  await render(
    <ServicesContext value={services}>
      <DatabaseContext value={database}>
        <QueryClientProvider client={queryClient}>
          <PhotoImage photoId={id} className="size-20" placeholder={<Text>Absent</Text>} />
        </QueryClientProvider>
      </DatabaseContext>
    </ServicesContext>,
  )
  const placeholder = await screen.findByText("Absent", { includeHiddenElements: true })

  await services.photoFiles.writeBytes(id, Uint8Array.of(0xff, 0xd8))
  refreshJournalQueries(queryClient)

  await waitFor(() => expect(placeholder).not.toBeOnTheScreen())
})
