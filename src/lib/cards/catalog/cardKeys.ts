/** In Rider-Waite order: the index is the card's number. */
export const MAJOR_KEYS = [
  "the_fool",
  "the_magician",
  "the_high_priestess",
  "the_empress",
  "the_emperor",
  "the_hierophant",
  "the_lovers",
  "the_chariot",
  "strength",
  "the_hermit",
  "wheel_of_fortune",
  "justice",
  "the_hanged_man",
  "death",
  "temperance",
  "the_devil",
  "the_tower",
  "the_star",
  "the_moon",
  "the_sun",
  "judgement",
  "the_world",
] as const

export const MINOR_SUITS = ["wands", "cups", "swords", "pentacles"] as const

export const RANKS = [
  "ace",
  "two",
  "three",
  "four",
  "five",
  "six",
  "seven",
  "eight",
  "nine",
  "ten",
  "page",
  "knight",
  "queen",
  "king",
] as const

/** In the order of their numbers, 1 to 36. */
export const LENORMAND_KEYS = [
  "lenormand_rider",
  "lenormand_clover",
  "lenormand_ship",
  "lenormand_house",
  "lenormand_tree",
  "lenormand_clouds",
  "lenormand_snake",
  "lenormand_coffin",
  "lenormand_bouquet",
  "lenormand_scythe",
  "lenormand_whip",
  "lenormand_birds",
  "lenormand_child",
  "lenormand_fox",
  "lenormand_bear",
  "lenormand_stars",
  "lenormand_stork",
  "lenormand_dog",
  "lenormand_tower",
  "lenormand_garden",
  "lenormand_mountain",
  "lenormand_crossroads",
  "lenormand_mice",
  "lenormand_heart",
  "lenormand_ring",
  "lenormand_book",
  "lenormand_letter",
  "lenormand_man",
  "lenormand_woman",
  "lenormand_lily",
  "lenormand_sun",
  "lenormand_moon",
  "lenormand_key",
  "lenormand_fish",
  "lenormand_anchor",
  "lenormand_cross",
] as const

export type MinorSuit = (typeof MINOR_SUITS)[number]
export type Rank = (typeof RANKS)[number]

export type MajorKey = (typeof MAJOR_KEYS)[number]
export type MinorKey = `${Rank}_of_${MinorSuit}`
export type LenormandKey = (typeof LENORMAND_KEYS)[number]
export type CardKey = MajorKey | MinorKey | LenormandKey

export const CARD_SYSTEMS = ["rider_waite", "thoth", "marseille", "lenormand", "custom"] as const

export type CardSystem = (typeof CARD_SYSTEMS)[number]
