import { Surface } from "@/components/ui/Surface"
import { Text } from "@/components/ui/Text"
import { useDateFormatter } from "@/lib/time/useDateFormatter"

type DrawDateTileProps = { label: string; localDate: string }

export function DrawDateTile({ label, localDate }: DrawDateTileProps) {
  const date = useDateFormatter().formatRelativeDate(localDate)

  return (
    <Surface
      accessible
      role="group"
      aria-label={`${label}, ${date}`}
      className="min-w-2/5 grow gap-0.5 py-3"
    >
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="subheading">{date}</Text>
    </Surface>
  )
}
