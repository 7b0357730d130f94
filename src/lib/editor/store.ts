import { create } from "zustand"

import type { ReadingForm } from "./schema"

/** The open editor's form, for the card picker, which is a separate route. */
export const useEditorStore = create<{ form: ReadingForm | null }>(() => ({ form: null }))
