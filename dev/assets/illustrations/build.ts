// Builds assets/illustrations, the drawings that lie over an event's picture: npx tsx dev/assets/illustrations/build.ts
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { BY_KIND, CYCLONE, type Layer } from './drawings';

const FOLDER = path.join(__dirname, '../../../assets/illustrations');

/** `lineWeight` scales every line, so that the large copy stays fine. */
const VARIANTS = { thumb: { pixels: 216, lineWeight: 1 }, hero: { pixels: 400, lineWeight: 0.55 } };

function layerSvg({ path: outline, color, opacity, line, fade }: Layer, id: string, lineWeight: number) {
  const gradient = fade
    ? `<radialGradient id="${id}" cx="0" cy="0" r="${fade[1]}" gradientUnits="userSpaceOnUse">
        <stop offset="${fade[0] / fade[1]}" stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/>
      </radialGradient>`
    : '';
  const paint = fade ? `url(#${id})` : color;
  const brush = line
    ? `fill="none" stroke="${paint}" stroke-opacity="${opacity}" stroke-width="${line * lineWeight}"`
    : `fill="${paint}" fill-opacity="${opacity}"`;
  return `${gradient}<path d="${outline}" ${brush} stroke-linecap="round" stroke-linejoin="round"/>`;
}

async function build() {
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER);
  const drawings = Object.entries({ ...BY_KIND, cyclone_north: CYCLONE, cyclone_south: CYCLONE });
  let entries = '';
  for (const [name, layers] of drawings) {
    for (const [variant, { pixels, lineWeight }] of Object.entries(VARIANTS)) {
      const shapes = layers.map((layer, index) => layerSvg(layer, `fade${index}`, lineWeight)).join('');
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">${shapes}</svg>`;
      const key = `${name}_${variant}`;
      await sharp(Buffer.from(svg))
        .flop(name === 'cyclone_south')
        .webp({ quality: 80, smartSubsample: true })
        .toFile(path.join(FOLDER, `${key}.webp`));
      entries += `  ${key}: require('./${key}.webp') as number,\n`;
    }
  }
  await writeFile(
    path.join(FOLDER, 'images.ts'),
    `// Built by dev/assets/illustrations/build.ts.\nexport const illustrations = {\n${entries}};\n`,
  );
  console.log(`Built ${drawings.length} illustrations.`);
}

void build();
