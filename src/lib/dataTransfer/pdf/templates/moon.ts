import { MOON_PHASE_PATHS, ORNAMENT_PHASES } from "@/lib/time/moonPaths"
import type { MoonPhaseName } from "@/lib/time/moonPhase"

import { markup, type Markup } from "./markup"
import type { TemplateContext } from "./types"

export function renderMoon(phase: MoonPhaseName, { getColor }: TemplateContext): Markup {
  const path = MOON_PHASE_PATHS[phase]
  return markup`<svg class="moon" viewBox="0 0 16 16">
    <circle cx="8" cy="8" r="7.3" fill="${getColor("hero-edge")}" stroke="${getColor("moon-outline")}"/>
    ${path && markup`<path d="${path}" fill="${getColor("gold")}"/>`}
  </svg>`
}

export function renderMoonRow(context: TemplateContext): Markup {
  return markup`<div class="moon-row">${ORNAMENT_PHASES.map(phase => renderMoon(phase, context))}</div>`
}
