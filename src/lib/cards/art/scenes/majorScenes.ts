import type { MajorKey } from "@/lib/cards/catalog/cardKeys"

import type { Scene } from "../drawing/sceneShapes"
import { DEVIL_TO_WORLD_SCENES } from "./devilToWorld"
import { FOOL_TO_CHARIOT_SCENES } from "./foolToChariot"
import { STRENGTH_TO_TEMPERANCE_SCENES } from "./strengthToTemperance"

export const MAJOR_SCENES: Record<MajorKey, Scene> = {
  ...FOOL_TO_CHARIOT_SCENES,
  ...STRENGTH_TO_TEMPERANCE_SCENES,
  ...DEVIL_TO_WORLD_SCENES,
}
