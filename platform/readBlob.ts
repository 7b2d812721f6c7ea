import { SourceFailure } from '@lib/sources/failure';
import { MAX_REPLY_BYTES } from '@lib/sources/http';

/**
 * Asked for text with progress, a phone decodes chunk by chunk: Android drops a chunk for one bad byte, and iOS
 * miscounts after a byte order mark. A blob is decoded whole, off the JavaScript thread.
 */
export async function readBlob(blob: Blob | null): Promise<string> {
  // Android's progress reports count bytes before they are unzipped.
  if (blob && blob.size > MAX_REPLY_BYTES) throw new SourceFailure('oversized');
  const text = await new Response(blob).text().catch(() => undefined);
  // iOS answers with nothing when the bytes are not UTF-8.
  if (typeof text !== 'string') throw new SourceFailure('unreadable');
  return text;
}
