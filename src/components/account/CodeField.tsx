import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FieldMessage } from "@/components/ui/FieldMessage"
import { Text } from "@/components/ui/Text"
import { TextInput } from "@/components/ui/TextInput"
import { CODE_LENGTH } from "@/lib/account/schema"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

type CodeFieldProps = {
  code: string
  error?: string
  /** False if `error` is not about the digits, as after a lost connection. */
  isInvalid: boolean
  onChange: (code: string) => void
}

/** One text input laid over a box for each digit, so that autofill and paste work. */
export function CodeField({ code, error, isInvalid, onChange }: CodeFieldProps) {
  const { t } = useTranslation()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View className="w-full max-w-90 gap-2.5 self-center">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={mergeClassNames(
                "min-h-15 flex-1 items-center justify-center rounded-control border bg-surface",
                isInvalid ? "border-danger" : "border-outline",
                isFocused && index === code.length && "border-2 border-accent",
              )}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        {/* iOS sends no touches to a view with zero opacity. maxLength would cut off a pasted "123 456". */}
        <TextInput
          aria-label={t("account.code.label")}
          value={code}
          onChangeText={text => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          className="absolute inset-0 text-transparent opacity-2"
        />
      </View>
      <FieldMessage error={error} />
    </View>
  )
}
