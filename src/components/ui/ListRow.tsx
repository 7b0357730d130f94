import { Pressable } from "react-native"

import { ChevronRight } from "@/lib/theme/icons"

import { InlineIcon } from "./Icon"
import { ListRowContent, type ListRowContentProps } from "./ListRowContent"
import { Spinner } from "./Spinner"

type ListRowProps = Omit<ListRowContentProps, "children"> & {
  onPress?: () => void
  hasChevron?: boolean
  isLoading?: boolean
  isDisabled?: boolean
}

/** A row of a ListSection. With `onPress` it is a button named "label, value, description". */
export function ListRow({
  onPress,
  hasChevron = true,
  isLoading = false,
  isDisabled = false,
  ...contentProps
}: ListRowProps) {
  const { label, value, description } = contentProps
  const content = (
    <ListRowContent {...contentProps}>
      {isLoading && <Spinner />}
      {onPress && hasChevron && !isLoading && (
        <InlineIcon icon={ChevronRight} tone="muted" size={18} />
      )}
    </ListRowContent>
  )

  if (!onPress) return content

  return (
    <Pressable
      role="button"
      aria-label={[label, value, description].filter(Boolean).join(", ")}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={isDisabled ? "opacity-45" : "active:bg-surface-muted"}
    >
      {content}
    </Pressable>
  )
}
