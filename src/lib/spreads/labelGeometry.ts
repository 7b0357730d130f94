import { range } from "es-toolkit/math/range"

/** Relative to the font size. */
export const LABEL_LINE_HEIGHT = 1.25
const AVERAGE_GLYPH_WIDTH = 0.56
/** In the unit of the diagram. A label may extend this far past the diagram's sides. */
const LABEL_OVERHANG = 12
const LABEL_MARGIN = 5
const MAX_LABEL_LINE_COUNT = 2

export type Box = { left: number; top: number; width: number; height: number }
export type LabelGeometry = { box: Box; text: string; lineCount: number }

type Diagram = { width: number; positions: { box: Box }[] }

/** The box below `cardBox` with the fewest lines that holds `text`, or null if there is none. */
export function fitLabel(
  text: string,
  cardBox: Box,
  diagram: Diagram,
  fontSize: number,
): LabelGeometry | null {
  for (const lineCount of range(1, MAX_LABEL_LINE_COUNT + 1)) {
    const box = getFreeBox(cardBox, lineCount, fontSize * LABEL_LINE_HEIGHT, diagram)
    const maxLineLength = box.width / (fontSize * AVERAGE_GLYPH_WIDTH)
    if (countLines(text, maxLineLength) <= lineCount) return { box, text, lineCount }
  }
  return null
}

/** The widest box, centred below `cardBox`, that touches no other card or label. */
function getFreeBox(cardBox: Box, lineCount: number, lineHeight: number, diagram: Diagram): Box {
  const top = getBottom(cardBox) + LABEL_MARGIN
  const height = lineCount * lineHeight
  const centerX = getCenterX(cardBox)
  const halfWidths = diagram.positions.map(({ box }) => {
    if (box === cardBox) return Math.min(centerX, diagram.width - centerX) + LABEL_OVERHANG
    const distance = Math.abs(getCenterX(box) - centerX)
    const isCardInBand = box.top < top + height && getBottom(box) > top
    const labelOffset = getBottom(box) - getBottom(cardBox)
    const isLabelInBand = labelOffset < height && -labelOffset < MAX_LABEL_LINE_COUNT * lineHeight
    return Math.min(
      isCardInBand ? distance - (box.width + 1) / 2 : Infinity,
      isLabelInBand ? (distance - LABEL_MARGIN) / 2 : Infinity,
    )
  })
  const width = 2 * Math.min(...halfWidths)
  return { left: centerX - width / 2, top, width, height }
}

/** Wraps at spaces. Returns Infinity if a word is longer than `maxLineLength` characters. */
function countLines(text: string, maxLineLength: number): number {
  let lineCount = 0
  let lineLength = Infinity
  for (const { length } of text.split(" ")) {
    if (length > maxLineLength) return Infinity
    const fitsLine = lineLength + 1 + length <= maxLineLength
    lineLength = fitsLine ? lineLength + 1 + length : length
    if (!fitsLine) lineCount++
  }
  return lineCount
}

export function getBottom(box: Box): number {
  return box.top + box.height
}

function getCenterX(box: Box): number {
  return box.left + box.width / 2
}
