import { createNativeStackNavigator } from "@react-navigation/native-stack"

import { ReadingEditor } from "@/components/editor/ReadingEditor"
import { CardOptionsScreen } from "@/screens/CardOptionsScreen"
import { CardPickerScreen } from "@/screens/CardPickerScreen"
import { ReadingEditorScreen } from "@/screens/ReadingEditorScreen"
import { SpreadChooserScreen } from "@/screens/SpreadChooserScreen"
import { EditorSpreadDesignerScreen } from "@/screens/SpreadDesignerScreen"

import type { EditorStackParamList, RootScreenProps } from "./routes"

const Stack = createNativeStackNavigator<EditorStackParamList>()

export function EditorNavigator({ route }: RootScreenProps<"ReadingEditor">) {
  return (
    <ReadingEditorScreen route={route}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ReadingForm" component={ReadingEditor} />
        <Stack.Screen name="SpreadChooser" component={SpreadChooserScreen} />
        <Stack.Screen name="EditorSpreadDesigner" component={EditorSpreadDesignerScreen} />
        <Stack.Group screenOptions={{ presentation: "transparentModal", animation: "fade" }}>
          <Stack.Screen name="CardPicker" component={CardPickerScreen} />
          <Stack.Screen name="CardOptions" component={CardOptionsScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </ReadingEditorScreen>
  )
}
