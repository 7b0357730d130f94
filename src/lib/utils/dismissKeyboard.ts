import { KeyboardController } from "react-native-keyboard-controller"

/** React Native's `Keyboard.dismiss()` blurs only a `TextInput`, and not the rich-text editor. */
export function dismissKeyboard(): void {
  void KeyboardController.dismiss()
}
