import { omit } from "es-toolkit/object/omit"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { createContext, use } from "react"
import { useWatch } from "react-hook-form"

import type { ReadingForm, SpreadValues, SpreadView } from "./schema"
import { listCustomSpreads } from "./spreadChange"

const SPREAD_FIELDS = ["type", "customTypeLabel", "layout", "typedLabels", "cards"] as const

/** Provided to every route of the editor's stack. */
export const ReadingFormContext = createContext<ReadingForm | null>(null)

export function useReadingForm(): ReadingForm {
  const form = use(ReadingFormContext)
  if (!form) throw new Error("useReadingForm requires a ReadingFormContext provider")
  return form
}

/** Omits the notes, so that typing one does not render the caller. */
export function useSpreadValues(): SpreadView {
  return useWatch({
    control: useReadingForm().control,
    name: SPREAD_FIELDS,
    compute: ([type, customTypeLabel, layout, typedLabels, cards]): SpreadView => ({
      type,
      customTypeLabel,
      layout,
      typedLabels,
      cards: cards.map(card => omit(card, ["note"])),
    }),
  })
}

/** Applies `getNextValues` to the form's current values, and returns the result. */
export function updateSpread(
  form: ReadingForm,
  getNextValues: (values: SpreadValues) => SpreadValues,
): SpreadValues {
  const values = form.getValues()
  const nextValues = getNextValues(values)
  for (const name of SPREAD_FIELDS.filter(name => nextValues[name] !== values[name])) {
    form.setValue(name, nextValues[name])
  }
  const invalidNames = SPREAD_FIELDS.filter(name => form.getFieldState(name).invalid)
  if (invalidNames.length > 0) void form.trigger(invalidNames)
  return nextValues
}

/** `updateSpread` for a change that replaces the spread, which it adds to `formerSpreads`. */
export function changeSpread(
  form: ReadingForm,
  getNextValues: (values: SpreadValues) => SpreadValues,
): void {
  const values = form.getValues()
  const nextValues = updateSpread(form, getNextValues)
  if (!isEqual(nextValues, values)) form.setValue("formerSpreads", listCustomSpreads(values))
}
