import { CardOptions } from "@/components/editor/spread/CardOptions"
import type { EditorScreenProps } from "@/navigation/routes"

export function CardOptionsScreen({ navigation, route }: EditorScreenProps<"CardOptions">) {
  return (
    <CardOptions
      cardId={route.params.cardId}
      onOpenPicker={target => navigation.replace("CardPicker", target)}
      onClose={() => navigation.popTo("ReadingForm")}
    />
  )
}
