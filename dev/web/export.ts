// Builds the web app into a folder, on the sample world unless TERRAWAKE_WIRING=live. Further flags go to `expo export`.
import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '../expoCli';

const holdsOtherFiles = (folder: string) =>
  existsSync(folder) && readdirSync(folder).length > 0 && !existsSync(path.join(folder, '_expo'));

async function exportWeb([folder, ...flags]: string[]): Promise<number> {
  if (!folder || holdsOtherFiles(folder)) {
    console.error(
      'Usage: tsx dev/web/export.ts FOLDER [flags]\nFOLDER is replaced, so it must be new, empty or an earlier export.',
    );
    return 2;
  }
  // Expo writes only inside the project. Building aside also keeps the last good export when this one fails.
  mkdirSync('.build', { recursive: true });
  const draft = mkdtempSync('.build/draft-');
  const status = await runExpo(['export', '--platform', 'web', '--output-dir', draft, ...flags], {
    TERRAWAKE_WIRING: 'standins',
  });
  if (status === 0) {
    rmSync(folder, { recursive: true, force: true });
    cpSync(draft, folder, { recursive: true });
  }
  rmSync(draft, { recursive: true, force: true });
  return status;
}

exportWeb(process.argv.slice(2)).then(process.exit);
