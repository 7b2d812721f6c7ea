// Builds assets/markers, the images that phones show on the map: npx tsx dev/assets/markers.ts
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { markerLook, overlayLook } from '@components/map/look';
import { COUNT_BUCKETS, shortCount } from '@lib/map/marker';
import { HAZARD_TYPES, type HazardType } from '@lib/model/event';
import { SEVERITIES, type Severity } from '@lib/model/severity';
import { hazardGlyphs } from '@theme/glyphs';
import { bandLook } from '@theme/severity';
import { colors, TOUCH_TARGET } from '@theme/tokens';
import { disc, FIGURE_WIDTH, figures, glyph, paint, type Drawing } from './markersPainter';

const FOLDER = path.join(__dirname, '../../assets/markers');
const { cluster, heat, halos, selection } = markerLook;

const bucketLabel = (bucket: number) => shortCount(bucket) + (bucket < 10 ? '' : '+');

function eventDrawing(type: HazardType, severity: Severity): Drawing {
  const { fill, onFill, markerSize } = bandLook[severity];
  const glow = severity === 'extreme' ? halos : [];
  return {
    side: Math.max(TOUCH_TARGET, ...glow.map(({ size }) => size)),
    shapes: [
      ...glow.map(({ size, opacity }) => `<circle r="${size / 2}" fill="${fill}" opacity="${opacity}"/>`),
      disc(markerSize, fill, 2, colors.white),
    ],
    lettering: [glyph(hazardGlyphs[type], Math.round(markerSize * 0.58), onFill)],
  };
}

function clusterDrawing(label: string, severity: Severity): Drawing {
  return {
    side: TOUCH_TARGET,
    shapes: [disc(cluster[severity].size, colors.glass, cluster[severity].ring, bandLook[severity].fill)],
    lettering: [figures(label, cluster.fontSize - (label.length > 3 ? 2 : 0), colors.text)],
  };
}

function heatDrawing(label: string, severity: Severity): Drawing {
  const labelWidth = label.length * heat.fontSize * FIGURE_WIDTH;
  const [width, height] = [heat.glyph + labelWidth + 2 * heat.padding, heat.height];
  const box = `x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${height / 2}"`;
  return {
    side: TOUCH_TARGET,
    shapes: [`<rect ${box} fill="${colors.page}" opacity="${heat.opacity}"/>`],
    lettering: [
      { ...glyph(hazardGlyphs.wildfire, heat.glyph, bandLook[severity].fill), shift: -labelWidth / 2 },
      { ...figures(label, heat.fontSize, colors.text), shift: heat.glyph / 2 },
    ],
  };
}

function* drawingsOf(severity: Severity): Generator<[string, Drawing]> {
  const { fill, markerSize } = bandLook[severity];
  for (const type of HAZARD_TYPES) yield [`${type}_${severity}`, eventDrawing(type, severity)];
  for (const bucket of COUNT_BUCKETS) {
    yield [`cluster_${severity}_${bucket}`, clusterDrawing(bucketLabel(bucket), severity)];
    yield [`heat_${severity}_${bucket}`, heatDrawing(bucketLabel(bucket), severity)];
  }
  const ring = markerSize + 2 * selection.gap;
  yield [`selection_${severity}`, { side: ring, shapes: [disc(ring, 'none', selection.ring, colors.accentText)] }];
  const dot = 2 * (overlayLook.dotRadius + overlayLook.dotBorder);
  yield [`dot_${severity}`, { side: dot, shapes: [disc(dot, fill, overlayLook.dotBorder, colors.white)] }];
}

async function build() {
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER);
  const drawings = SEVERITIES.flatMap((severity) => [...drawingsOf(severity)]);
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
