import type { LucideIconData } from "@lucide/icons"

import type { Archetype } from "@/lib/records/schemas/profile"
import {
  BookOpen,
  Compass,
  Eye,
  Feather,
  Flame,
  HeartHandshake,
  MoonStar,
  Shield,
} from "@/lib/theme/icons"
import type { Hue } from "@/lib/theme/tokens"

export const ARCHETYPE_EMBLEMS: Record<Archetype, { icon: LucideIconData; hue: Hue }> = {
  seer: { icon: Eye, hue: "violet" },
  healer: { icon: HeartHandshake, hue: "pink" },
  wanderer: { icon: Compass, hue: "teal" },
  sage: { icon: BookOpen, hue: "slate" },
  creator: { icon: Feather, hue: "orange" },
  guardian: { icon: Shield, hue: "green" },
  mystic: { icon: MoonStar, hue: "blue" },
  rebel: { icon: Flame, hue: "orange" },
}
