export interface StandInRequest {
  method: string;
  url: URL;
  /** Names are in lower case. */
  headers: Record<string, string>;
  now: number;
}

export interface StandInReply {
  status?: number;
  headers?: Record<string, string>;
  body: string | Uint8Array;
}

/** Answers in a provider's own format from plain data, so that the real adapter runs with no network. */
export interface StandInProvider<Data> {
  hosts: readonly string[];
  /** The provider's share of the sample world, timed back from `now`. Plain JSON. */
  sample(now: number): Data;
  /** Data for a valid reply that yields no event. */
  quiet(now: number): Data;
  answer(data: Data, request: StandInRequest): StandInReply;
}
