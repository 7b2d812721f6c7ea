import path from 'node:path';
import codePoints from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';
import sharp from 'sharp';
import type { IconName } from '@theme/glyphs';

const inPackages = (file: string) => path.join(__dirname, '../../node_modules', file);
const ICONS = {
  family: 'Material Icons',
  file: inPackages('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf'),
};
const FIGURES = {
  family: 'JetBrains Mono Bold',
  file: inPackages('@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf'),
};

/** As a share of the font size. */
export const FIGURE_WIDTH = 0.6;

interface Lettering {
  text: string;
  font: typeof ICONS;
  size: number;
  color: string;
  /** To the right of the centre. */
  shift?: number;
  /** Below the centre. */
  drop?: number;
}

/** A square picture in points, with SVG shapes drawn around its centre. */
export interface Drawing {
  side: number;
  shapes: string[];
  lettering?: Lettering[];
}

export const disc = (size: number, fill: string, border: number, borderColor: string) =>
  `<circle r="${(size - border) / 2}" fill="${fill}" stroke="${borderColor}" stroke-width="${border}"/>`;

export const glyph = (name: IconName, size: number, color: string): Lettering => ({
  text: String.fromCodePoint(codePoints[name]),
  font: ICONS,
  size,
  color,
});

export const figures = (text: string, size: number, color: string): Lettering => ({ text, font: FIGURES, size, color });

export async function paint({ side, shapes, lettering = [] }: Drawing, scale: number, file: string): Promise<void> {
  const pixels = side * scale;
  const layers = await Promise.all(
    lettering.map(async ({ text, font, size, color, shift = 0, drop = 0 }) => {
      const markup = `<span foreground="${color}">${text}</span>`;
      const { data, info } = await sharp({
        text: { text: markup, font: `${font.family} ${size}`, fontfile: font.file, dpi: 72 * scale, rgba: true },
      })
        .png()
        .toBuffer({ resolveWithObject: true });
      return {
        input: data,
        left: Math.round((pixels - info.width) / 2 + shift * scale),
        top: Math.round((pixels - info.height) / 2 + drop * scale),
      };
    }),
  );
  const canvas = `width="${pixels}" height="${pixels}" viewBox="${-side / 2} ${-side / 2} ${side} ${side}"`;
  await sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${canvas}>${shapes.join('')}</svg>`))
    .composite(layers)
    .png({ compressionLevel: 9, palette: true, effort: 4 })
    .toFile(file);
}
