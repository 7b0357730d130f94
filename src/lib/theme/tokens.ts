export const HUES = ["violet", "orange", "blue", "slate", "green", "pink", "teal"] as const

export type Hue = (typeof HUES)[number]

/** The names of the `--color-*` variables in global.css. */
export type ColorToken =
  | "background"
  | "surface"
  | "surface-muted"
  | "border"
  | "outline"
  | "foreground"
  | "foreground-muted"
  | "accent"
  | "primary"
  | "on-primary"
  | "primary-shadow"
  | "danger"
  | "danger-muted"
  | "selection"
  | "scrim"
  | "shadow"
  | "gold"
  | "on-gold"
  | "on-hero"
  | "on-hero-muted"
  | "moon-outline"
  | "switch-thumb"
  | "apple-button"
  | "on-apple-button"
  | `google-${"red" | "blue" | "yellow" | "green"}`
  | `${Hue | "hero"}-${"center" | "edge"}`
  | `chart-${"major" | "wands" | "cups" | "swords" | "pentacles"}`
  | `print-${"paper" | "ink" | "ink-muted" | "accent" | "rule"}`
