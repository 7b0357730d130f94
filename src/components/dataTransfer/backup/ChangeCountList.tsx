import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { ListSection } from "@/components/ui/ListSection"
import type { ChangeCounts } from "@/lib/dataTransfer/backup/planRestore"
import { Copy, Plus, RefreshCw } from "@/lib/theme/icons"

const ROWS = [
  { kind: "new", icon: Plus },
  { kind: "updated", icon: RefreshCw },
  { kind: "different", icon: Copy },
] as const

export function hasChanges(counts: ChangeCounts): boolean {
  return Object.values(counts).some(count => count > 0)
}

type ChangeCountListProps = { counts: ChangeCounts }

export function ChangeCountList({ counts }: ChangeCountListProps) {
  const { t, i18n } = useTranslation()

  if (!hasChanges(counts)) return null

  return (
    <ListSection>
      {ROWS.filter(({ kind }) => counts[kind] > 0).map(({ kind, icon }) => (
        <ListRow
          key={kind}
          icon={icon}
          label={t(`exporting.restore.changes.${kind}.label`)}
          description={t(`exporting.restore.changes.${kind}.description`)}
          value={counts[kind].toLocaleString(i18n.language)}
        />
      ))}
    </ListSection>
  )
}
