import type { ColorToken } from "./tokens"

/** The colours of text and icons. Tailwind finds only class names that are written in full. */
export const TONES = {
  default: { token: "foreground", className: "text-foreground" },
  muted: { token: "foreground-muted", className: "text-foreground-muted" },
  accent: { token: "accent", className: "text-accent" },
  danger: { token: "danger", className: "text-danger" },
  gold: { token: "gold", className: "text-gold" },
  onGold: { token: "on-gold", className: "text-on-gold" },
  onPrimary: { token: "on-primary", className: "text-on-primary" },
  onHero: { token: "on-hero", className: "text-on-hero" },
  onHeroMuted: { token: "on-hero-muted", className: "text-on-hero-muted" },
} satisfies Record<string, { token: ColorToken; className: string }>

export type Tone = keyof typeof TONES
