import anchor from "@lucide/icons/icons/anchor"
import baby from "@lucide/icons/icons/baby"
import bird from "@lucide/icons/icons/bird"
import bookOpen from "@lucide/icons/icons/book-open"
import broom from "@lucide/icons/icons/broom"
import castle from "@lucide/icons/icons/castle"
import chessKnight from "@lucide/icons/icons/chess-knight"
import cloudy from "@lucide/icons/icons/cloudy"
import clover from "@lucide/icons/icons/clover"
import dog from "@lucide/icons/icons/dog"
import fence from "@lucide/icons/icons/fence"
import fish from "@lucide/icons/icons/fish"
import heart from "@lucide/icons/icons/heart"
import house from "@lucide/icons/icons/house"
import keyRound from "@lucide/icons/icons/key-round"
import mail from "@lucide/icons/icons/mail"
import mars from "@lucide/icons/icons/mars"
import moon from "@lucide/icons/icons/moon"
import mountainSnow from "@lucide/icons/icons/mountain-snow"
import rat from "@lucide/icons/icons/rat"
import rose from "@lucide/icons/icons/rose"
import sailboat from "@lucide/icons/icons/sailboat"
import signpost from "@lucide/icons/icons/signpost"
import sparkles from "@lucide/icons/icons/sparkles"
import sunMedium from "@lucide/icons/icons/sun-medium"
import treeDeciduous from "@lucide/icons/icons/tree-deciduous"
import venus from "@lucide/icons/icons/venus"

import type { LenormandKey } from "../catalog/cardKeys"
import type { Emblem } from "./drawing/shape"
import { DRAWN_EMBLEMS } from "./drawnEmblems"

export const LENORMAND_EMBLEMS: Record<LenormandKey, Emblem> = {
  lenormand_rider: chessKnight,
  lenormand_clover: clover,
  lenormand_ship: sailboat,
  lenormand_house: house,
  lenormand_tree: treeDeciduous,
  lenormand_clouds: cloudy,
  lenormand_snake: DRAWN_EMBLEMS.snake,
  lenormand_coffin: DRAWN_EMBLEMS.coffin,
  lenormand_bouquet: rose,
  lenormand_scythe: DRAWN_EMBLEMS.scythe,
  lenormand_whip: broom,
  lenormand_birds: bird,
  lenormand_child: baby,
  lenormand_fox: DRAWN_EMBLEMS.fox,
  lenormand_bear: DRAWN_EMBLEMS.bear,
  lenormand_stars: sparkles,
  lenormand_stork: DRAWN_EMBLEMS.stork,
  lenormand_dog: dog,
  lenormand_tower: castle,
  lenormand_garden: fence,
  lenormand_mountain: mountainSnow,
  lenormand_crossroads: signpost,
  lenormand_mice: rat,
  lenormand_heart: heart,
  lenormand_ring: DRAWN_EMBLEMS.ring,
  lenormand_book: bookOpen,
  lenormand_letter: mail,
  lenormand_man: mars,
  lenormand_woman: venus,
  lenormand_lily: DRAWN_EMBLEMS.lily,
  lenormand_sun: sunMedium,
  lenormand_moon: moon,
  lenormand_key: keyRound,
  lenormand_fish: fish,
  lenormand_anchor: anchor,
  lenormand_cross: DRAWN_EMBLEMS.cross,
}
