import { HUES, type Hue } from "@/lib/theme/tokens"
import { normalizeName } from "@/lib/utils/text"

import type { MajorKey, MinorSuit } from "../catalog/cardKeys"
import { findCatalogCard, type MinorCard } from "../catalog/catalogCards"
import type { Scene } from "./drawing/sceneShapes"
import type { Emblem } from "./drawing/shape"
import { LENORMAND_EMBLEMS } from "./lenormandEmblems"
import { ACE_SCENES } from "./scenes/aceScenes"
import { COURT_SCENES } from "./scenes/courtScenes"
import { DEVIL_TO_WORLD_SCENES } from "./scenes/devilToWorld"
import { FOOL_TO_CHARIOT_SCENES } from "./scenes/foolToChariot"
import { CLOUDS, HILLS, MOUNTAINS } from "./scenes/scenePaths"
import { STRENGTH_TO_TEMPERANCE_SCENES } from "./scenes/strengthToTemperance"
import { findWordEmblem } from "./wordEmblems"

export type FaceCard = {
  name: string
  cardKey: string | null
  reversed?: boolean
  /** The user's photo of the card, which replaces the generated art. */
  photoId?: string | null
}

export type RosetteMotif = {
  kind: "rosette"
  petalCount: number
  ringCount: number
  isPointed: boolean
  landscape: string
}
export type Motif =
  | { kind: "scene"; scene: Scene }
  | { kind: "emblem"; emblem: Emblem; landscape: string }
  | { kind: "court"; scene: Scene; suit: MinorSuit }
  | { kind: "pips"; suit: MinorSuit; count: number }
  | RosetteMotif
export type CardDesign = { hue: Hue; motif: Motif }

const SUIT_HUES: Record<MinorSuit, Hue> = {
  wands: "orange",
  cups: "blue",
  swords: "slate",
  pentacles: "green",
}
const LENORMAND_HUES = ["pink", "teal"] as const
const LANDSCAPES = [HILLS, MOUNTAINS, CLOUDS] as const

const MAJOR_SCENES: Record<MajorKey, Scene> = {
  ...FOOL_TO_CHARIOT_SCENES,
  ...STRENGTH_TO_TEMPERANCE_SCENES,
  ...DEVIL_TO_WORLD_SCENES,
}

/** 32-bit FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193)
  }
  return hash >>> 0
}

function selectItem<Item>(items: readonly [Item, ...Item[]], seed: number): Item {
  return items[seed % items.length] ?? items[0]
}

function getMinorMotif({ suit, rank, number }: MinorCard): Motif {
  if (rank === "ace") return { kind: "scene", scene: ACE_SCENES[suit] }
  const scene = COURT_SCENES[rank]
  return scene ? { kind: "court", scene, suit } : { kind: "pips", suit, count: number }
}

function getRosetteMotif(hash: number): RosetteMotif {
  return {
    kind: "rosette",
    petalCount: selectItem([6, 7, 8, 9, 10, 12], hash >>> 8),
    ringCount: selectItem([1, 2, 3], hash >>> 16),
    isPointed: selectItem([true, false], hash >>> 24),
    landscape: selectItem(LANDSCAPES, hash >>> 4),
  }
}

function getFreeTextDesign(name: string): CardDesign {
  const hash = hashText(normalizeName(name))
  const match = findWordEmblem(name)
  if (!match) return { hue: selectItem(HUES, hash), motif: getRosetteMotif(hash) }
  return {
    hue: selectItem(match.hues, hash),
    motif: { kind: "emblem", emblem: match.emblem, landscape: selectItem(LANDSCAPES, hash >>> 4) },
  }
}

export function getCardDesign({ name, cardKey }: FaceCard): CardDesign {
  const card = findCatalogCard(cardKey)
  if (!card) return getFreeTextDesign(name)

  switch (card.suit) {
    case "major":
      return { hue: "violet", motif: { kind: "scene", scene: MAJOR_SCENES[card.key] } }
    case "lenormand":
      return {
        hue: selectItem(LENORMAND_HUES, card.number),
        motif: {
          kind: "emblem",
          emblem: LENORMAND_EMBLEMS[card.key],
          landscape: selectItem(LANDSCAPES, card.number),
        },
      }
    default:
      return { hue: SUIT_HUES[card.suit], motif: getMinorMotif(card) }
  }
}

export function getCardHue(card: FaceCard): Hue {
  return getCardDesign(card).hue
}
