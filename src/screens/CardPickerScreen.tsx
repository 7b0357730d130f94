import { CardPicker } from "@/components/editor/cardPicker/CardPicker"
import { useEditorStore } from "@/lib/editor/store"
import type { RootScreenProps } from "@/navigation/routes"

export function CardPickerScreen({ navigation, route }: RootScreenProps<"CardPicker">) {
  const form = useEditorStore(state => state.form)

  if (!form) return null

  return (
    <CardPicker form={form} initialIndex={route.params.slotIndex} onClose={navigation.goBack} />
  )
}
