import { range } from "es-toolkit/math/range"
import { sumBy } from "es-toolkit/math/sumBy"

/** Relative to the font size. */
export const LABEL_LINE_HEIGHT = 1.25
const AVERAGE_GLYPH_WIDTH = 0.56
/** In the unit of the diagram. A label may extend this far past the diagram's sides. */
const LABEL_OVERHANG = 12
const LABEL_MARGIN = 5
const MAX_LABEL_LINE_COUNT = 2
/** A label's offsets from its card's centre, in card widths, in order of preference. */
const LABEL_OFFSETS = [0, -0.125, 0.125, -0.25, 0.25]

export type Box = { left: number; top: number; width: number; height: number }
export type LabelGeometry = { box: Box; text: string; lineCount: number }

type Diagram = { width: number; positions: { box: Box; label: LabelGeometry | null }[] }

/** `defaultHeight` is reserved for each other label that the diagram does not have yet. */
type LabelRequest = { cardBox: Box; centerX: number; height: number; defaultHeight: number }

/** The box below `cardBox` with the fewest lines that holds `text`, or null if there is none. */
export function fitLabel(
  text: string,
  cardBox: Box,
  diagram: Diagram,
  fontSize: number,
): LabelGeometry | null {
  const lineHeight = fontSize * LABEL_LINE_HEIGHT
  const request = {
    cardBox,
    centerX: getCenterX(cardBox),
    defaultHeight: MAX_LABEL_LINE_COUNT * lineHeight,
  }
  for (const lineCount of range(1, MAX_LABEL_LINE_COUNT + 1)) {
    const box = getFreeBox({ ...request, height: lineCount * lineHeight }, diagram)
    if (estimateLineCount(text, box.width, fontSize) <= lineCount) return { box, text, lineCount }
  }
  return null
}

/** A one-line box, off-centre if necessary, in the space that `fitLabel`'s results in `diagram` leave. */
export function fitRemainingLabel(
  text: string,
  cardBox: Box,
  diagram: Diagram,
  fontSize: number,
): LabelGeometry | null {
  const height = fontSize * LABEL_LINE_HEIGHT
  for (const offset of LABEL_OFFSETS) {
    const centerX = getCenterX(cardBox) + offset * cardBox.width
    const box = getFreeBox({ cardBox, centerX, height, defaultHeight: height }, diagram)
    if (estimateLineCount(text, box.width, fontSize) === 1) return { box, text, lineCount: 1 }
  }
  return null
}

/** The widest box below `cardBox`, centred on `centerX`, that touches no other card or label. */
function getFreeBox(
  { cardBox, centerX, height, defaultHeight }: LabelRequest,
  diagram: Diagram,
): Box {
  const top = getBottom(cardBox) + LABEL_MARGIN
  const halfWidths = diagram.positions.map(({ box, label }) => {
    if (box === cardBox) return Math.min(centerX, diagram.width - centerX) + LABEL_OVERHANG
    const distance = Math.abs(getCenterX(box) - centerX)
    const isCardInBand = box.top < top + height && getBottom(box) > top
    const labelOffset = getBottom(box) - getBottom(cardBox)
    const isLabelInBand =
      labelOffset < height && -labelOffset < (label?.box.height ?? defaultHeight)
    const direction = Math.sign(getCenterX(box) - getCenterX(cardBox))
    const midpointX = (getCenterX(box) + getCenterX(cardBox)) / 2
    return Math.min(
      isCardInBand ? distance - (box.width + 1) / 2 : Infinity,
      isLabelInBand ? direction * (midpointX - centerX) - LABEL_MARGIN / 2 : Infinity,
    )
  })
  const width = 2 * Math.min(...halfWidths)
  return { left: centerX - width / 2, top, width, height }
}

/** Wraps at spaces. Returns Infinity if a word is wider than `width`. */
export function estimateLineCount(text: string, width: number, fontSize: number): number {
  const fitsLine = (line: string): boolean => estimateTextWidth(line) * fontSize <= width
  const lines: string[] = []
  for (const word of text.split(" ")) {
    if (!fitsLine(word)) return Infinity
    const joinedLine = [...lines.slice(-1), word].join(" ")
    if (fitsLine(joinedLine)) lines.splice(-1, 1, joinedLine)
    else lines.push(word)
  }
  return lines.length
}

/** Relative to the font size. The average alone is too small for a text of wide glyphs. */
function estimateTextWidth(text: string): number {
  return Math.max(text.length * AVERAGE_GLYPH_WIDTH, sumBy([...text], estimateGlyphWidth))
}

function estimateGlyphWidth(glyph: string): number {
  if ("mwMW".includes(glyph)) return 0.9
  if ("frt".includes(glyph)) return 0.37
  if ("ijlI.,’ ".includes(glyph)) return 0.27
  return glyph === glyph.toLowerCase() ? 0.6 : 0.7
}

export function getBottom(box: Box): number {
  return box.top + box.height
}

function getCenterX(box: Box): number {
  return box.left + box.width / 2
}
