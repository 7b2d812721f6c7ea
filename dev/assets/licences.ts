// Gathers the licences of the app and its direct dependencies, for the Licences screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';

const ICON_FONT = {
  packages: ['Material Icons'],
  name: 'Apache-2.0',
  text: 'Material Icons © Google. Licensed under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0',
};

const byText = new Map<string, typeof ICON_FONT>();
for (const folder of ['.', ...Object.keys(dependencies).map((name) => path.join('node_modules', name))]) {
  const read = (file: string) => readFileSync(path.join(folder, file), 'utf8');
  const { name, license } = JSON.parse(read('package.json')) as { name: string; license: string };
  const files = readdirSync(folder).filter((file) => /^licen[sc]e/i.test(file));
  const paragraphs = files.flatMap((file) =>
    read(file)
      .trim()
      .split(/\n\s*\n/),
  );
  const text =
    paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n') ||
    `Published under the ${license} licence.`;
  byText.set(text, { packages: [...(byText.get(text)?.packages ?? []), name], name: license, text });
}

writeFileSync('assets/licences.json', JSON.stringify([...byText.values(), ICON_FONT]));
console.log(`Gathered ${byText.size + 1} licences.`);
