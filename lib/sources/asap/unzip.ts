import { Unzip, UnzipInflate } from 'fflate';
import { yieldToUi } from '@lib/util/async';
import { SourceFailure } from '../failure';
import { MAX_REPLY_BYTES } from '../http';

/** Leaves out the `._` shadow that macOS adds beside each file. */
const TABLE_NAME = /(?:^|\/)(?!\.)[^/]*hotspots_ts\.csv$/i;
/** Deflate can grow a thousandfold, so small steps keep each one short and stop soon after the limit. */
const STEP_BYTES = 512;
const STORED = 0;

async function inflateTable(zip: Uint8Array): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let [size, complete] = [0, false];

  const archive = new Unzip((member) => {
    if (complete || !TABLE_NAME.test(member.name)) return;
    member.ondata = (error, chunk, final) => {
      // fflate hands back whatever this function throws.
      if (error) throw error instanceof SourceFailure ? error : new SourceFailure('unreadable', { cause: error });
      size += chunk.length;
      // The size in the header may be false, so the bytes are counted as well.
      if (Math.max(size, member.originalSize ?? 0) > MAX_REPLY_BYTES) throw new SourceFailure('oversized');
      chunks.push(chunk);
      complete = final;
    };
    if ([STORED, UnzipInflate.compression].includes(member.compression)) member.start();
  });
  archive.register(UnzipInflate);

  for (let start = 0; start < zip.length && !complete; start += STEP_BYTES) {
    await yieldToUi();
    archive.push(zip.subarray(start, start + STEP_BYTES));
  }
  if (!complete) throw new SourceFailure('unreadable');
  return chunks;
}

/** The archive's table of hotspots, unpacked without freezing the screen. */
export async function unzipTable(zip: Uint8Array): Promise<string> {
  const decoder = new TextDecoder();
  const pieces: string[] = [];
  for (const chunk of await inflateTable(zip)) {
    await yieldToUi();
    pieces.push(decoder.decode(chunk, { stream: true }));
  }
  return pieces.join('');
}
