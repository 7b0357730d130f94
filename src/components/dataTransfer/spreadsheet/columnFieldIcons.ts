import type { LucideIcon } from "lucide-react-native"
import ArrowDown from "lucide-react-native/icons/arrow-down"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import Ban from "lucide-react-native/icons/ban"
import Calendar from "lucide-react-native/icons/calendar"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import Clock from "lucide-react-native/icons/clock"
import Feather from "lucide-react-native/icons/feather"
import Hash from "lucide-react-native/icons/hash"
import Layers from "lucide-react-native/icons/layers"
import LayoutGrid from "lucide-react-native/icons/layout-grid"
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark"
import Scale from "lucide-react-native/icons/scale"
import Sparkles from "lucide-react-native/icons/sparkles"
import Sprout from "lucide-react-native/icons/sprout"
import Star from "lucide-react-native/icons/star"
import StickyNote from "lucide-react-native/icons/sticky-note"
import Sword from "lucide-react-native/icons/sword"
import Tag from "lucide-react-native/icons/tag"
import User from "lucide-react-native/icons/user"

import type { ColumnField } from "@/lib/dataTransfer/spreadsheet/format/types"

export const COLUMN_FIELD_ICONS: Record<Exclude<ColumnField, "roundTripFields">, LucideIcon> = {
  date: CalendarDays,
  time: Clock,
  question: MessageCircleQuestionMark,
  cards: Sparkles,
  suit: Sword,
  rank: Hash,
  reversed: ArrowDown,
  upright: ArrowUp,
  position: Tag,
  deck: Layers,
  spread: LayoutGrid,
  interpretation: Feather,
  notes: StickyNote,
  followUpDate: CalendarClock,
  outcome: Sprout,
  cardNote: StickyNote,
  tags: Hash,
  querent: User,
  isFavorite: Star,
  answer: Scale,
  day: Calendar,
  month: Calendar,
  year: Calendar,
  ignored: Ban,
}
