import type { MeaningTable } from "../types"
import { cups } from "./cups"
import { lenormand } from "./lenormand"
import { major } from "./major"
import { pentacles } from "./pentacles"
import { swords } from "./swords"
import { wands } from "./wands"

export const fr: MeaningTable = {
  tarot: { ...major, ...wands, ...cups, ...swords, ...pentacles },
  lenormand,
}
