import { z } from "zod"

import { createDefaultsApplier } from "./defaults"
import { createRequiredTextSchema, createTextSchema } from "./fields"
import { layoutSchema, MAX_LABEL_LENGTH, MAX_NOTES_LENGTH } from "./reading"

export const spreadContentSchema = z.object({
  name: createRequiredTextSchema(MAX_LABEL_LENGTH),
  layout: layoutSchema,
  notes: createTextSchema(MAX_NOTES_LENGTH).nullable().default(null),
})

export type SpreadContent = z.infer<typeof spreadContentSchema>

export const applySpreadDefaults = createDefaultsApplier(spreadContentSchema)
