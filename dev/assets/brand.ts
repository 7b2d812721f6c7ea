// Renders the app's icons and splash picture into assets/brand.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '@theme/tokens';
import { flatMark, fullBleedMark, MARK_RADIUS, roundMark } from './brandMark';

const FOLDER = path.join(__dirname, '../../assets/brand');

/** `share` is how much of the width the mark takes. Android may mask all but the middle 61% of an adaptive icon. */
const PICTURES = [
  { name: 'icon', mark: fullBleedMark, size: 1024, share: 0.76, opaque: true },
  { name: 'adaptive-icon', mark: fullBleedMark, size: 1024, share: 0.5 },
  { name: 'adaptive-monochrome', mark: flatMark, size: 1024, share: 0.48 },
  { name: 'notification-icon', mark: flatMark, size: 96, share: 0.92 },
  { name: 'splash', mark: roundMark, size: 1024, share: 0.7 },
  { name: 'favicon', mark: roundMark, size: 96, share: 1 },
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
