import { __iconData as anchor } from "lucide-react-native/icons/anchor"
import { __iconData as baby } from "lucide-react-native/icons/baby"
import { __iconData as bird } from "lucide-react-native/icons/bird"
import { __iconData as bookOpen } from "lucide-react-native/icons/book-open"
import { __iconData as broom } from "lucide-react-native/icons/broom"
import { __iconData as castle } from "lucide-react-native/icons/castle"
import { __iconData as chessKnight } from "lucide-react-native/icons/chess-knight"
import { __iconData as cloudy } from "lucide-react-native/icons/cloudy"
import { __iconData as clover } from "lucide-react-native/icons/clover"
import { __iconData as dog } from "lucide-react-native/icons/dog"
import { __iconData as fence } from "lucide-react-native/icons/fence"
import { __iconData as fish } from "lucide-react-native/icons/fish"
import { __iconData as heart } from "lucide-react-native/icons/heart"
import { __iconData as house } from "lucide-react-native/icons/house"
import { __iconData as keyRound } from "lucide-react-native/icons/key-round"
import { __iconData as mail } from "lucide-react-native/icons/mail"
import { __iconData as mars } from "lucide-react-native/icons/mars"
import { __iconData as moon } from "lucide-react-native/icons/moon"
import { __iconData as mountainSnow } from "lucide-react-native/icons/mountain-snow"
import { __iconData as rat } from "lucide-react-native/icons/rat"
import { __iconData as rose } from "lucide-react-native/icons/rose"
import { __iconData as sailboat } from "lucide-react-native/icons/sailboat"
import { __iconData as signpost } from "lucide-react-native/icons/signpost"
import { __iconData as sparkles } from "lucide-react-native/icons/sparkles"
import { __iconData as sunMedium } from "lucide-react-native/icons/sun-medium"
import { __iconData as treeDeciduous } from "lucide-react-native/icons/tree-deciduous"
import { __iconData as venus } from "lucide-react-native/icons/venus"

import type { Emblem } from "./drawing/shape"
import { DRAWN_EMBLEMS } from "./drawnEmblems"
import type { LenormandKey } from "../catalog/cardKeys"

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
