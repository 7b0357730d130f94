import { i18n } from "@/lib/i18n/i18n"
import { createCollection } from "@/lib/records/collection"
import { buildCard } from "@test/factories"
import { buildFormValues } from "@test/spreadValues"

import { summarizeDraft } from "./draftSummary"

it("marks a reversed card in the title", () => {
  const values = buildFormValues({ cards: [buildCard({ reversed: true })] })
  const draft = { id: "draft-id", baseVersion: null, values }

  expect(summarizeDraft(draft, createCollection(), i18n.t).title).toBe("The Star, reversed")
})
