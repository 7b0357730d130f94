import { createTestServices } from "@test/createTestServices"

import { loadStoredState } from "./loadStoredState"

it("deletes the exports of the previous run", async () => {
  const services = createTestServices()
  await services.documents.createPdf("journal.pdf", "", "a4")

  await loadStoredState(services)

  expect(services.documents.getWrittenFiles()).toEqual([])
})

it("opens the database when the exports cannot be deleted", async () => {
  const services = createTestServices()
  jest.spyOn(services.documents, "deleteTemporaryFiles").mockRejectedValue(new Error("I/O error"))

  await expect(loadStoredState(services)).resolves.toBeDefined()
})
