// Checks bundles exported with source maps: they hold nothing from test/ or dev/, nor the feed origin set for the export.
import { readFileSync } from 'node:fs';
import path from 'node:path';

const [folder, feedOrigin] = process.argv.slice(2);

if (!folder || !feedOrigin) {
  console.error('Usage: tsx dev/checkRelease.ts FOLDER FEED_ORIGIN');
  process.exit(2);
}

const read = (file: string) => readFileSync(path.join(folder, file), 'utf8');
const { fileMetadata } = JSON.parse(read('metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundle: string = fileMetadata[platform].bundle;
  const sources: string[] = JSON.parse(read(`${bundle}.map`)).sources;
  const faults = sources.filter((source) => /^\/(test|dev)\//.test(source)).map((source) => `holds ${source}`);
  if (!sources.some((source) => source.startsWith('/platform/wiring'))) faults.push('lacks the live wiring');
  if (read(bundle).includes(feedOrigin)) faults.push('reads EXPO_PUBLIC_FEED_ORIGIN');

  console.log(`The ${platform} bundle ${faults.join(', ') || `is fit for release (${sources.length} modules)`}.`);
  if (faults.length > 0) process.exitCode = 1;
}
