export const HUES = ["violet", "orange", "blue", "slate", "green", "pink", "teal"] as const

export type Hue = (typeof HUES)[number]

/** The names of the `--color-*` variables in global.css. */
export const COLOR_TOKENS = [
  "background",
  "surface",
  "surface-muted",
  "border",
  "outline",
  "foreground",
  "foreground-muted",
  "accent",
  "primary",
  "on-primary",
  "primary-shadow",
  "danger",
  "danger-muted",
  "selection",
  "scrim",
  "shadow",
  "gold",
  "on-gold",
  "on-hero",
  "on-hero-muted",
  "card-frame",
  "moon-outline",
  "switch-thumb",
  "apple-button",
  "on-apple-button",
  ...(["red", "blue", "yellow", "green"] as const).map(name => `google-${name}` as const),
  ...([...HUES, "hero"] as const).flatMap(hue => [`${hue}-center`, `${hue}-edge`] as const),
  ...(["major", "wands", "cups", "swords", "pentacles"] as const).map(
    suit => `chart-${suit}` as const,
  ),
  ...(["paper", "ink", "ink-muted", "accent", "rule"] as const).map(
    name => `print-${name}` as const,
  ),
] as const

export type ColorToken = (typeof COLOR_TOKENS)[number]
