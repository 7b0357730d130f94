import { act, renderHook } from "@testing-library/react-native"
import type { EnrichedTextInputInstance } from "react-native-enriched-html"

import { useRichTextControls } from "./useRichTextControls"

async function recordBoldCommands(hasFocus: boolean): Promise<string[]> {
  const commands: string[] = []
  const input: Partial<EnrichedTextInputInstance> = {
    focus: () => commands.push("focus"),
    toggleBold: () => commands.push("toggleBold"),
  }
  const { result } = await renderHook(useRichTextControls)
  result.current.inputRef.current = input as EnrichedTextInputInstance
  await act(() => result.current.setHasFocus(hasFocus))
  result.current.toggleFormat("toggleBold")
  return commands
}

it("focuses the input before it applies a format", async () => {
  expect(await recordBoldCommands(false)).toEqual(["focus", "toggleBold"])
})

it("does not focus a focused input again, which would collapse Android's selection", async () => {
  expect(await recordBoldCommands(true)).toEqual(["toggleBold"])
})
