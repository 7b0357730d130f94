import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/theme/mergeClassNames"

import { Button, type Action } from "./Button"
import { Text } from "./Text"

type SectionHeaderProps = {
  title: string
  action?: Action
  /** Shown after the title, at the end of the row. */
  children?: ReactNode
  className?: string
}

export function SectionHeader({ title, action, children, className }: SectionHeaderProps) {
  return (
    <View
      className={mergeClassNames(
        "flex-row flex-wrap items-center justify-between gap-x-3",
        className,
      )}
    >
      <Text variant="heading" isHeading className="shrink">
        {title}
      </Text>
      {children}
      {action && <Button variant="ghost" size="compact" className="-mx-2" {...action} />}
    </View>
  )
}
