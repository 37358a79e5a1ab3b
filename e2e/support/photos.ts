import sharp from 'sharp';

export function drawCatPhoto(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#b9d3b0"/>
    <path d="M230 260 240 70 370 160ZM570 260 560 70 430 160Z" fill="#c98848"/>
    <ellipse cx="400" cy="330" rx="210" ry="185" fill="#dd9d5a"/>
    <ellipse cx="320" cy="300" rx="22" ry="30" fill="#40522c"/>
    <ellipse cx="480" cy="300" rx="22" ry="30" fill="#40522c"/>
    <path d="M380 365h40l-20 25Z" fill="#b5555f"/>
    <path d="M400 390q-20 45-60 20M400 390q20 45 60 20M290 380 130 350M290 400 140 430M510 380 670 350M510 400 660 430"
      fill="none" stroke="#5b3d22" stroke-width="5"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** An 800x600 JPEG in which red grows with x and green with y, so that a colour names a position. */
export function drawGradientPhoto(exifOrientation: number): Promise<Buffer> {
  const raw = {width: 800, height: 600, channels: 3} as const;
  const pixels = Buffer.alloc(raw.width * raw.height * raw.channels);
  for (let index = 0; index < raw.width * raw.height; index++) {
    pixels[index * raw.channels] = (255 * (index % raw.width)) / raw.width;
    pixels[index * raw.channels + 1] = (255 * index) / (raw.width * raw.height);
  }
  return sharp(pixels, {raw})
    .withMetadata({orientation: exifOrientation})
    .jpeg()
    .toBuffer();
}

export function drawTransparentImage(inkColor: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="200">
    <path d="M100 100h100M150 50v100" stroke="${inkColor}" stroke-width="12"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
