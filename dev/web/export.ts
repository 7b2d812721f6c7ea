// Builds the web app into a folder, on the sample world unless TERRAWAKE_WIRING=live. Further flags go to `expo export`.
import { existsSync, readdirSync } from 'node:fs';
import { runExpo } from '../expoCli';

const EXPORTED_NAMES = ['.DS_Store', '_expo', 'assets', 'favicon.ico', 'index.html', 'metadata.json'];

const [folder, ...flags] = process.argv.slice(2);

if (!folder || (existsSync(folder) && readdirSync(folder).some((name) => !EXPORTED_NAMES.includes(name)))) {
  console.error('Usage: tsx dev/web/export.ts FOLDER [flags]');
  console.error('FOLDER is replaced, so it must be new, empty or an earlier export.');
  process.exit(2);
}

runExpo(['export', '--platform', 'web', '--output-dir', folder, ...flags], { TERRAWAKE_WIRING: 'standins' }).then(
  process.exit,
);
