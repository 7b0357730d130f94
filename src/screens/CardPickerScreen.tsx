import { CardPicker } from "@/components/editor/cardPicker/CardPicker"
import type { EditorScreenProps } from "@/navigation/routes"

export function CardPickerScreen({ navigation, route }: EditorScreenProps<"CardPicker">) {
  return <CardPicker initialTarget={route.params} onClose={navigation.goBack} />
}
