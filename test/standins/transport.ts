import axios, { CanceledError, type AxiosAdapter } from 'axios';
import { strToU8 } from 'fflate';
import type { StandInReply, StandInRequest } from './providers/provider';

/** One that takes its time can report how many bytes it has sent so far. */
export type Answer = (
  request: StandInRequest,
  onProgress?: (loaded: number) => void,
) => StandInReply | Promise<StandInReply>;

/** Takes the place of the network under the real HTTP client. An answer that throws is a failed connection. */
export function createTransport(answer: Answer, now: () => number): AxiosAdapter {
  return async (config) => {
    const headers = Object.fromEntries(
      Object.entries(config.headers.toJSON()).map(([name, value]) => [name.toLowerCase(), String(value)]),
    );
    const request = { method: config.method!.toUpperCase(), url: new URL(axios.getUri(config)), headers, now: now() };
    const aborted = new Promise<never>((_, reject) =>
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError())),
    );
    const onProgress = (loaded: number) =>
      config.onDownloadProgress?.({ loaded, bytes: 0, lengthComputable: false, event: { loaded } });
    const reply = await Promise.race([aborted, Promise.resolve().then(() => answer(request, onProgress))]);
    const body = request.method === 'HEAD' ? '' : reply.body;
    const data = config.responseType === 'arraybuffer' && typeof body === 'string' ? strToU8(body) : body;
    const dated = { date: new Date(request.now).toUTCString(), ...reply.headers };
    return { data, status: reply.status ?? 200, statusText: '', headers: dated, config };
  };
}
