type PhotoFile = { name: string; mimeType: string; buffer: Buffer }

/** A 2400 x 1800 picture of three cards on a cloth. `hue` is in degrees. */
export function buildPhotoFile(hue: number): PhotoFile {
  const cards = [-6, 1, 7].map(
    (angle, index) => `<g transform="translate(${520 + index * 680} 900) rotate(${angle})">
      <rect x="-270" y="-450" width="540" height="900" rx="36" fill="hsl(42 55% 88%)"/>
      <rect x="-230" y="-410" width="460" height="720" rx="16" fill="hsl(${hue + 120 + index * 50} 35% 32%)"/>
      <circle cy="-60" r="${90 + index * 25}" fill="hsl(42 70% 68%)"/>
    </g>`,
  )
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="2400" height="1800">
    <rect width="2400" height="1800" fill="hsl(${hue} 30% 30%)"/>${cards.join("")}
  </svg>`
  return { name: `photo-${hue}.svg`, mimeType: "image/svg+xml", buffer: Buffer.from(svg) }
}
