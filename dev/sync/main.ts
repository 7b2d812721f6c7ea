import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFileStore } from './fileStore';
import { readFlags, USAGE } from './flags';
import { describeResult } from './report';
import { runSync } from './run';

const BAD_FLAG = 2;

function freshInstall(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'terrawake-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function prepare() {
  try {
    const flags = readFlags(process.argv.slice(2));
    return { flags, store: createFileStore(flags.stateFolder ?? freshInstall()) };
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${USAGE}`);
    return process.exit(BAD_FLAG);
  }
}

async function main() {
  const { flags, store } = prepare();
  if (flags.help) return console.log(USAGE);
  const { result, unknownIds, now } = await runSync(flags, store);
  console.log(flags.json ? JSON.stringify(result) : describeResult(result, now));
  if (unknownIds.length > 0) {
    console.error(`--watch takes an event id such as usgs:us7000qx2g. No event has the id ${unknownIds.join(' or ')}.`);
    process.exitCode = BAD_FLAG;
  }
}

void main();
