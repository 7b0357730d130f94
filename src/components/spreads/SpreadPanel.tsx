import { HeroPanel } from "@/components/ui/HeroPanel"
import type { SpreadLayout } from "@/lib/spreads/spreadLayout"
import { useContentWidth } from "@/lib/theme/layout"

import { CelticCrossSpread } from "./CelticCrossSpread"
import { GridSpread } from "./GridSpread"
import { RowSpread } from "./RowSpread"
import type { SpreadCard } from "./useSpreadCards"

const LAYOUT_COMPONENTS = { row: RowSpread, celticCross: CelticCrossSpread, grid: GridSpread }
/** In points; equal to HeroPanel's padding. */
const PANEL_PADDING = 20

type SpreadPanelProps = { layout: SpreadLayout; cards: SpreadCard[] }

/** Hidden from screen readers, because the card list has the same content and actions. */
export function SpreadPanel({ layout, cards }: SpreadPanelProps) {
  const width = useContentWidth() - 2 * PANEL_PADDING
  const Layout = LAYOUT_COMPONENTS[layout]

  return (
    <HeroPanel aria-hidden className="items-center py-6">
      <Layout cards={cards} width={width} />
    </HeroPanel>
  )
}
