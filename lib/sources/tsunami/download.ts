import { isInformationProduct, type Center } from '@lib/model/tsunamiProducts';
import { SECOND } from '@lib/util/time';
import { asFailure, SourceFailure } from '../failure';
import { UNCACHED, type HttpClient } from '../http';
import { isComplete } from './read/assemble';
import { readCap } from './read/cap';
import { readJson } from './read/json';
import type { Listing, Readings } from './read/reading';
import { readText } from './read/text';

export const SITE = 'https://www.tsunami.gov';

export const OFFICES: Record<Center, string> = { ptwc: 'PHEB', ntwc: 'PAAQ' };

export interface Connection {
  http: HttpClient;
  signal: AbortSignal;
}

/** Undefined where the site has no such file. */
export async function requestFile({ http, signal }: Connection, url: string): Promise<string | undefined> {
  const { status, body } = await http.text(url, { signal, headers: UNCACHED, accept: [404] });
  return status === 404 ? undefined : body;
}

/** How long a bulletin whose levels are known waits for its other forms. */
const OTHER_FORMS_MS = 3 * SECOND;

const FORMS = {
  text: { read: readText, file: ({ product }: Listing) => `${product}.txt` },
  cap: { read: readCap, file: ({ center }: Listing) => `${OFFICES[center]}CAP.xml` },
  json: { read: readJson, file: ({ center }: Listing) => `${OFFICES[center]}.json` },
};
export type Form = keyof typeof FORMS;
export const ALL_FORMS = Object.keys(FORMS) as Form[];

/** A bulletin, with whichever of its forms have been read. */
export interface PendingBulletin {
  listing: Listing;
  readings: Readings;
  /** Forms not to ask for. */
  givenUp?: readonly Form[];
}

export interface Download extends PendingBulletin {
  /** Forms that were refused, cut short or unreadable, as opposed to absent. */
  failures: Partial<Record<Form, SourceFailure>>;
}

/** CAP has the levels, the text has the places and is for the reader, and NTWC's JSON has its forecast sites. */
function usefulForms({ center, product }: Listing): Form[] {
  if (isInformationProduct(product)) return ['text'];
  return center === 'ntwc' ? ALL_FORMS : ['text', 'cap'];
}

/** The forms that would still add to what has been read. */
export const missingForms = ({ listing, readings }: PendingBulletin) =>
  (isComplete(listing.product, readings) ? usefulForms(listing) : ALL_FORMS).filter((form) => !readings[form]);

/** Gets a bulletin's useful forms at once, then the others one by one until it can be read. Never rejects. */
export async function download({ http, signal }: Connection, entry: PendingBulletin): Promise<Download> {
  const { listing, givenUp = [] } = entry;
  const readings = { ...entry.readings };
  const failures: Download['failures'] = {};
  const otherForms = new AbortController();
  const connection = { http, signal: AbortSignal.any([signal, otherForms.signal]) };
  let timer: ReturnType<typeof setTimeout> | undefined;

  const isTest = () => Object.values(readings).some(({ test }) => test);
  const isEnough = () => isTest() || isComplete(listing.product, readings);

  async function ask(form: Form) {
    if (readings[form] || givenUp.includes(form) || isTest()) return;
    try {
      const body = await requestFile(connection, listing.folder + FORMS[form].file(listing));
      if (body === undefined) return;
      const reading = FORMS[form].read(body);
      const { product = listing.product } = reading.listing ?? reading.about ?? {};
      if (product !== listing.product) throw new SourceFailure('unreadable');
      readings[form] = reading;
      if (isEnough()) timer ??= setTimeout(() => otherForms.abort(), OTHER_FORMS_MS);
    } catch (error) {
      failures[form] = asFailure(error);
    }
  }

  const useful = usefulForms(listing);
  await Promise.all(useful.map(ask));
  for (const form of ALL_FORMS.filter((spare) => !useful.includes(spare))) {
    if (!isEnough() && !Object.values(failures).some(asksForPause)) await ask(form);
  }
  clearTimeout(timer);
  return { listing, readings, failures };
}

export const asksForPause = ({ kind, retryAfterMs }: SourceFailure) => kind === 'busy' || retryAfterMs !== undefined;

export const pauseAmong = (downloads: readonly Download[]) =>
  downloads.flatMap(({ failures }) => Object.values(failures)).find(asksForPause);
