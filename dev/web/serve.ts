// Serves an exported web build to this computer.
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { listenOnLoopback } from '../loopback';

const [folder, port = '0'] = process.argv.slice(2);

if (!folder || !existsSync(path.join(folder, 'index.html')) || !/^\d+$/.test(port)) {
  console.error('Usage: tsx dev/web/serve.ts FOLDER [PORT]\nFOLDER is one that dev/web/export.ts has written.');
  process.exit(2);
}

const server = createServer(sirv(folder, { dev: true, single: true }));

listenOnLoopback(server, Number(port))
  .catch(() => {
    console.error(`Port ${port} is not available, so a free one is used.`);
    return listenOnLoopback(server);
  })
  .then((origin) => console.log(`Terrawake is at ${origin} (Ctrl+C stops it)`));
