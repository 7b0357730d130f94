import { __iconData as amphora } from "lucide-react-native/icons/amphora"
import { __iconData as chessRook } from "lucide-react-native/icons/chess-rook"
import { __iconData as compass } from "lucide-react-native/icons/compass"
import { __iconData as crown } from "lucide-react-native/icons/crown"
import { __iconData as earth } from "lucide-react-native/icons/earth"
import { __iconData as eye } from "lucide-react-native/icons/eye"
import { __iconData as feather } from "lucide-react-native/icons/feather"
import { __iconData as heartHandshake } from "lucide-react-native/icons/heart-handshake"
import { __iconData as hourglass } from "lucide-react-native/icons/hourglass"
import { __iconData as infinity } from "lucide-react-native/icons/infinity"
import { __iconData as landmark } from "lucide-react-native/icons/landmark"
import { __iconData as moonStar } from "lucide-react-native/icons/moon-star"
import { __iconData as scale } from "lucide-react-native/icons/scale"
import { __iconData as shipWheel } from "lucide-react-native/icons/ship-wheel"
import { __iconData as skull } from "lucide-react-native/icons/skull"
import { __iconData as wandSparkles } from "lucide-react-native/icons/wand-sparkles"
import { __iconData as wheat } from "lucide-react-native/icons/wheat"

import type { MajorKey } from "@/lib/cards/cardKeys"

import { DRAWN_EMBLEMS } from "./drawnEmblems"
import type { Emblem } from "./emblemPath"

export const MAJOR_EMBLEMS: Record<MajorKey, Emblem> = {
  the_fool: feather,
  the_magician: wandSparkles,
  the_high_priestess: eye,
  the_empress: wheat,
  the_emperor: crown,
  the_hierophant: landmark,
  the_lovers: heartHandshake,
  the_chariot: compass,
  strength: infinity,
  the_hermit: DRAWN_EMBLEMS.lantern,
  wheel_of_fortune: shipWheel,
  justice: scale,
  the_hanged_man: hourglass,
  death: skull,
  temperance: amphora,
  the_devil: DRAWN_EMBLEMS.goat,
  the_tower: chessRook,
  the_star: DRAWN_EMBLEMS.eightPointedStar,
  the_moon: moonStar,
  the_sun: DRAWN_EMBLEMS.sun,
  judgement: DRAWN_EMBLEMS.trumpet,
  the_world: earth,
}
