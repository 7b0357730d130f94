import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, type UseFormReturn } from "react-hook-form"
import { z } from "zod"

import type { DraftSession } from "@/lib/records/drafts/types"
import { useDraft, type DraftControls } from "@/lib/records/drafts/useDraft"
import { layoutSchema, MAX_CARD_COUNT } from "@/lib/records/schemas/reading"
import { spreadContentSchema, type SpreadContent } from "@/lib/records/schemas/spread"
import type { Spread } from "@/lib/records/types"
import { dismissKeyboard } from "@/lib/utils/dismissKeyboard"
import { normalizeName } from "@/lib/utils/text"

import { createDesign, splitLabels, type SpreadDesign } from "./design"
import { useRecordsOfSpread, useSpreads } from "./queries"
import { saveSpread } from "./storage"

export type SpreadFormValues = { name: string; notes: string; design: SpreadDesign }
export type SpreadForm = UseFormReturn<SpreadFormValues>

type SpreadFormControls = {
  form: SpreadForm
  draft: DraftControls<SpreadContent>
  submitForm: () => void
}

export function buildSpreadFormValues({
  name,
  notes,
  layout,
}: Partial<SpreadContent>): SpreadFormValues {
  return { name: name ?? "", notes: notes ?? "", design: createDesign(layout) }
}

/** A spread with one of `otherNames` would hide the spread that has it. */
function createSpreadFormSchema(
  otherNames: string[],
): z.ZodType<SpreadFormValues, SpreadFormValues> {
  const { name, notes } = spreadContentSchema.shape
  return z.object({
    name: name.refine(
      text => !otherNames.map(normalizeName).includes(normalizeName(text)),
      "spreadNameTaken",
    ),
    notes: notes.unwrap().unwrap(),
    design: z
      .custom<SpreadDesign>()
      .refine(
        ({ labelList }) => splitLabels(labelList?.text ?? "").length <= MAX_CARD_COUNT,
        "tooManyCards",
      )
      .refine(({ layout }) => layoutSchema.safeParse(layout).success, "positionTooLong"),
  })
}

export function useSpreadForm(
  session: DraftSession<SpreadFormValues>,
  onSaved: (spread: Spread) => void,
): SpreadFormControls {
  const { data: spreads = [] } = useSpreads()
  const { data: ownRecords = [] } = useRecordsOfSpread(session.id)
  const otherNames = spreads
    .filter(({ id }) => id !== session.id && ownRecords.every(record => record.id !== id))
    .map(({ content }) => content.name)
  const form = useForm<SpreadFormValues>({
    defaultValues: session.values,
    resolver: zodResolver(createSpreadFormSchema(otherNames)),
  })
  const draft = useDraft({ session, form, saveRecord: saveSpread, onSaved })

  function saveValues({ name, notes, design }: SpreadFormValues): void {
    const layout = design.layout.map(position => ({
      ...position,
      label: position.label?.trim() || null,
    }))
    dismissKeyboard()
    draft.saveContent({ name, layout, notes: notes || null })
  }

  return { form, draft, submitForm: () => void form.handleSubmit(saveValues)() }
}
