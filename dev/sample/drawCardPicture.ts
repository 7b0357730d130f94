import { SAMPLE_ORACLE_CARDS } from "./content/sampleCards"

const PALETTES = [
  { sky: "#f3d9b1", ground: "#b9794a" },
  { sky: "#cfe2e5", ground: "#5b8a96" },
  { sky: "#f4cabb", ground: "#507e9d" },
  { sky: "#e0e6c3", ground: "#6f9155" },
  { sky: "#c9e5d6", ground: "#3f7f6e" },
]

/** SVG elements that show a printed card of the sample oracle deck, 100 x 164 units in size. */
export function drawCardPicture(name: string): string {
  const index = SAMPLE_ORACLE_CARDS.findIndex(card => card.name === name)
  const palette = PALETTES[index % PALETTES.length]
  const drawing = SAMPLE_ORACLE_CARDS[index]?.drawing
  if (!palette || !drawing) throw new Error(`The sample card "${name}" has no drawing`)

  return `<rect width="100" height="164" rx="6" fill="#f6f0e0"/>
    <rect x="6" y="6" width="88" height="130" rx="3" fill="${palette.sky}"/>
    <circle cx="69" cy="34" r="15" fill="#fff" opacity=".5"/>
    <path d="M6 106q22-16 44-4t44-4v35q0 3-3 3H9q-3 0-3-3z" fill="${palette.ground}"/>
    <path d="${drawing}" transform="translate(14 42) scale(3)" fill="#fbf8f1" stroke="#2b2622"
      stroke-width=".7" stroke-linecap="round" stroke-linejoin="round"/>
    <text x="50" y="154" text-anchor="middle" font-family="Georgia, serif" font-style="italic"
      font-size="11.5" fill="#2b2622">${name}</text>`
}
