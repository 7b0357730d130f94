import type { ReactNode } from "react"

import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"

type ChartPanelProps = { title: string; caption?: string; children: ReactNode }

export function ChartPanel({ title, caption, children }: ChartPanelProps) {
  return (
    <Surface className="gap-3">
      <Text variant="subheading" isHeading>
        {title}
      </Text>
      {children}
      {caption !== undefined && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
    </Surface>
  )
}
