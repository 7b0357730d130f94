import type { LucideIcon } from "lucide-react-native"
import BookOpen from "lucide-react-native/icons/book-open"
import Compass from "lucide-react-native/icons/compass"
import Eye from "lucide-react-native/icons/eye"
import Feather from "lucide-react-native/icons/feather"
import Flame from "lucide-react-native/icons/flame"
import HeartHandshake from "lucide-react-native/icons/heart-handshake"
import MoonStar from "lucide-react-native/icons/moon-star"
import Shield from "lucide-react-native/icons/shield"

import type { Archetype } from "@/lib/records/schemas/profile"
import type { Hue } from "@/lib/theme/tokens"

export const ARCHETYPE_EMBLEMS: Record<Archetype, { icon: LucideIcon; hue: Hue }> = {
  seer: { icon: Eye, hue: "violet" },
  healer: { icon: HeartHandshake, hue: "pink" },
  wanderer: { icon: Compass, hue: "teal" },
  sage: { icon: BookOpen, hue: "slate" },
  creator: { icon: Feather, hue: "orange" },
  guardian: { icon: Shield, hue: "green" },
  mystic: { icon: MoonStar, hue: "blue" },
  rebel: { icon: Flame, hue: "orange" },
}
