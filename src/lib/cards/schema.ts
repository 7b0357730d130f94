export const CARD_SYSTEMS = ["rider_waite", "thoth", "marseille", "lenormand", "custom"] as const

export type CardSystem = (typeof CARD_SYSTEMS)[number]
