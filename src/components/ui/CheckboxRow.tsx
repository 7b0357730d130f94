import { Pressable, View } from "react-native"

import { Check } from "@/lib/theme/icons"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { Icon } from "./Icon"
import { Text } from "./Text"

type CheckboxRowProps = {
  label: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 flex-row items-center gap-3 py-1 active:opacity-70"
    >
      <View
        className={mergeClassNames(
          "size-6 items-center justify-center rounded-[7px] border-2",
          isChecked ? "border-primary bg-primary" : "border-outline",
        )}
      >
        {isChecked && <Icon icon={Check} tone="onPrimary" size={18} />}
      </View>
      <Text className="flex-1">{label}</Text>
    </Pressable>
  )
}
