// Renders the app's icons and splash picture into assets/brand.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '@theme/tokens';
import { colourMark, flatMark, MARK_RADIUS } from './brandMark';

const FOLDER = path.join(__dirname, '../../assets/brand');

/** `share` is how much of the width the mark takes. Android may mask all but the middle 61% of its icons and splash. */
const PICTURES = [
  { name: 'icon', mark: colourMark, size: 1024, share: 0.78, opaque: true },
  { name: 'adaptive-icon', mark: colourMark, size: 1024, share: 0.52 },
  { name: 'adaptive-monochrome', mark: flatMark, size: 1024, share: 0.48 },
  { name: 'notification-icon', mark: flatMark, size: 96, share: 0.92 },
  { name: 'splash', mark: colourMark, size: 1024, share: 0.8 },
  { name: 'favicon', mark: colourMark, size: 96, share: 1 },
];

async function build() {
  await mkdir(FOLDER, { recursive: true });
  for (const { name, mark, size, share, opaque } of PICTURES) {
    const half = MARK_RADIUS / share;
    const picture = sharp(
      Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
          viewBox="${-half} ${-half} ${2 * half} ${2 * half}">${mark}</svg>`,
      ),
    );
    if (opaque) picture.flatten({ background: colors.page });
    await picture.png({ compressionLevel: 9 }).toFile(path.join(FOLDER, `${name}.png`));
  }
  console.log(`Wrote ${PICTURES.length} pictures to assets/brand`);
}

void build();
