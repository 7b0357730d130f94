import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Search, X } from "@/lib/theme/icons"
import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { InlineIcon } from "./Icon"
import { IconButton } from "./IconButton"
import { TextInput, type TextInputProps } from "./TextInput"

type SearchFieldProps = Omit<TextInputProps, "value" | "onChangeText"> & {
  /** The accessible name, and the default placeholder. */
  label: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({
  label,
  value,
  onChangeText,
  className,
  ...inputProps
}: SearchFieldProps) {
  const { t } = useTranslation()

  return (
    <View
      className={mergeClassNames(
        "flex-row items-center rounded-control bg-surface-muted pr-0.5 pl-3.5",
        className,
      )}
    >
      <InlineIcon icon={Search} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 px-2.5 py-2"
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          icon={X}
          tone="muted"
          label={t("common.clear")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  )
}
