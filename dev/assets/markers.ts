// Builds assets/markers, the images that phones show on the map: npx tsx dev/assets/markers.ts
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { markerLook, overlayLook } from '@components/map/look';
import { GLYPH_KINDS, type GlyphKind } from '@lib/events/weatherKind';
import { COUNT_BUCKETS, shortCount } from '@lib/map/marker';
import { SEVERITIES, type Severity } from '@lib/model/severity';
import { hazardGlyphs } from '@theme/glyphs';
import { bandLook } from '@theme/severity';
import { colors, TOUCH_TARGET } from '@theme/tokens';
import { disc, FIGURE_WIDTH, figures, glyph, paint, type Drawing } from './markersPainter';

const FOLDER = path.join(__dirname, '../../assets/markers');
const { cluster, hotspot, halos, selection } = markerLook;

const bucketLabel = (bucket: number) => shortCount(bucket) + (bucket < 10 ? '' : '+');

function eventDrawing(kind: GlyphKind, severity: Severity): Drawing {
  const { fill, onFill, markerSize } = bandLook[severity];
  const glow = severity === 'extreme' ? halos : [];
  return {
    side: Math.max(TOUCH_TARGET, ...glow.map(({ size }) => size)),
    shapes: [
      ...glow.map(({ size, opacity }) => `<circle r="${size / 2}" fill="${fill}" opacity="${opacity}"/>`),
      disc(markerSize, fill, 2, colors.white),
    ],
    lettering: [glyph(hazardGlyphs[kind], Math.round(markerSize * 0.58), onFill)],
  };
}

function clusterDrawing(kind: GlyphKind, severity: Severity): Drawing {
  const { fill, text } = bandLook[severity];
  return {
    side: TOUCH_TARGET,
    shapes: [disc(cluster[severity].size, colors.glass, cluster[severity].ring, fill)],
    lettering: [{ ...glyph(hazardGlyphs[kind], cluster[severity].glyph, text), drop: -cluster.glyphRise }],
  };
}

/** The attributes of a rectangle with round ends. */
const pill = (width: number, height: number, drop = 0) =>
  `x="${-width / 2}" y="${drop - height / 2}" width="${width}" height="${height}" rx="${height / 2}"`;

/** Lies over any cluster's image. */
function countDrawing(label: string): Drawing {
  const { height, fontSize, padding, drop } = cluster.count;
  const width = label.length * fontSize * FIGURE_WIDTH + 2 * padding;
  return {
    side: TOUCH_TARGET,
    shapes: [`<rect ${pill(width, height, drop)} fill="${colors.text}"/>`],
    lettering: [{ ...figures(label, fontSize, colors.page), drop }],
  };
}

function hotspotDrawing(label: string, severity: Severity): Drawing {
  const labelWidth = label.length * hotspot.fontSize * FIGURE_WIDTH;
  const box = pill(hotspot.glyph + labelWidth + 2 * hotspot.padding, hotspot.height);
  return {
    side: TOUCH_TARGET,
    shapes: [`<rect ${box} fill="${colors.page}" opacity="${hotspot.opacity}"/>`],
    lettering: [
      { ...glyph(hazardGlyphs.wildfire, hotspot.glyph, bandLook[severity].fill), shift: -labelWidth / 2 },
      { ...figures(label, hotspot.fontSize, colors.text), shift: hotspot.glyph / 2 },
    ],
  };
}

function* drawingsOf(severity: Severity): Generator<[string, Drawing]> {
  const { fill, markerSize } = bandLook[severity];
  for (const kind of GLYPH_KINDS) {
    yield [`event_${kind}_${severity}`, eventDrawing(kind, severity)];
    yield [`cluster_${kind}_${severity}`, clusterDrawing(kind, severity)];
  }
  for (const bucket of COUNT_BUCKETS)
    yield [`hotspot_${severity}_${bucket}`, hotspotDrawing(bucketLabel(bucket), severity)];
  const ring = markerSize + 2 * selection.gap;
  yield [`selection_${severity}`, { side: ring, shapes: [disc(ring, 'none', selection.ring, colors.accentText)] }];
  const dot = 2 * (overlayLook.dotRadius + overlayLook.dotBorder);
  yield [`dot_${severity}`, { side: dot, shapes: [disc(dot, fill, overlayLook.dotBorder, colors.white)] }];
}

async function build() {
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER);
  const drawings = SEVERITIES.flatMap((severity) => [...drawingsOf(severity)]);
  for (const bucket of COUNT_BUCKETS) drawings.push([`count_${bucket}`, countDrawing(bucketLabel(bucket))]);
  for (const [name, drawing] of drawings) {
    await Promise.all(
      [1, 2, 3].map((scale) => paint(drawing, scale, path.join(FOLDER, `${name}${scale > 1 ? `@${scale}x` : ''}.png`))),
    );
  }
  const entries = drawings.map(([name]) => `  ${name}: require('./${name}.png') as number,\n`).join('');
  await writeFile(
    path.join(FOLDER, 'images.ts'),
    `// Built by dev/assets/markers.ts. Glyphs: Material Icons © Google, Apache 2.0.\nexport const markerImages = {\n${entries}};\n`,
  );
  console.log(`Built ${drawings.length} markers.`);
}

void build();
