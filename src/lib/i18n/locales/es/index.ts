import type { Translations } from "../en"
import { account } from "./account"
import { appLock } from "./appLock"
import { billing } from "./billing"
import { calendar } from "./calendar"
import { cardPicker } from "./cardPicker"
import { cards } from "./cards"
import { common } from "./common"
import { conflicts } from "./conflicts"
import { dates } from "./dates"
import { decks } from "./decks"
import { deletion } from "./deletion"
import { drafts } from "./drafts"
import { editor } from "./editor"
import { exporting } from "./exporting"
import { followUp } from "./followUp"
import { home } from "./home"
import { importing } from "./importing"
import { journal } from "./journal"
import { moon } from "./moon"
import { onboarding } from "./onboarding"
import { photos } from "./photos"
import { profile } from "./profile"
import { reading } from "./reading"
import { reminders } from "./reminders"
import { settings } from "./settings"
import { spreads } from "./spreads"
import { startup } from "./startup"
import { statistics } from "./statistics"
import { sync } from "./sync"
import { tabs } from "./tabs"
import { validation } from "./validation"

export const es: Translations = {
  account,
  appLock,
  billing,
  calendar,
  cardPicker,
  cards,
  common,
  conflicts,
  dates,
  decks,
  deletion,
  drafts,
  editor,
  exporting,
  followUp,
  home,
  importing,
  journal,
  moon,
  onboarding,
  photos,
  profile,
  reading,
  reminders,
  settings,
  spreads,
  startup,
  statistics,
  sync,
  tabs,
  validation,
}
