import { SpreadDesigner } from "@/components/spreads/designer/SpreadDesigner"
import { changeSpread, useReadingForm } from "@/lib/editor/context"
import { applySpread } from "@/lib/editor/spreadChange"
import type { Spread } from "@/lib/records/types"
import { convertToReadingSpread } from "@/lib/spreads/readingLayout"
import type { EditorScreenProps, RootScreenProps } from "@/navigation/routes"

export function SpreadDesignerScreen({ navigation, route }: RootScreenProps<"SpreadDesigner">) {
  return <SpreadDesigner {...route.params} onSaved={() => navigation.goBack()} />
}

/** The designer inside the reading editor, where a new spread also becomes the reading's. */
export function EditorSpreadDesignerScreen({
  navigation,
  route,
}: EditorScreenProps<"EditorSpreadDesigner">) {
  const form = useReadingForm()

  function handleSaved({ content }: Spread) {
    if (route.params?.spreadId) return navigation.goBack()
    changeSpread(form, values => applySpread(values, convertToReadingSpread(content)))
    navigation.popTo("ReadingForm", { isNamingSpread: false })
  }

  return <SpreadDesigner {...route.params} onSaved={handleSaved} />
}
