import * as v from 'valibot';
import { lenient, Text } from '@lib/util/fields';
import { SourceFailure } from '../../failure';
import { parseXml } from '../../parse/xml';
import { originOf, pointAt, timeOf } from './fields';
import { listingAt, ofSaneLength, type Listing } from './reading';

const OPENING = /^var\s+prevEvents\s*=\s*\{\s*['"]event['"]\s*:\s*\[/;
const CLOSING = /\]\s*\}\s*;?$/;
const KEY = /['"](\w{1,30})['"]\s*:/;
/** The site lists 40, newest first. */
const MAX_ROWS = 1000;

type Row = Partial<Record<string, string>>;

/** A value runs to the next key, so an apostrophe inside it does no harm, escaped or not. */
function readRow(source: string): Row {
  const [, ...parts] = source.slice(0, source.lastIndexOf('}')).split(KEY);
  const fields = new Map<string, string>();
  for (let at = 0; at < parts.length; at += 2) {
    const value = parts[at + 1]!.trim().replace(/,$/, '').trimEnd();
    if (value !== 'null') fields.set(parts[at]!, value.replace(/^['"]|['"]$/g, '').replace(/\\(.)/g, '$1'));
  }
  return Object.fromEntries(fields);
}

/** Reads the site's list of recent bulletins. It is a script, and is never run. */
export function readBulletinList(text: string): { listings: Listing[]; skipped: number } {
  const script = ofSaneLength(text).trim();
  const [opening, closing] = [OPENING.exec(script), CLOSING.exec(script)];
  if (!opening || !closing) throw new SourceFailure('unreadable');

  const body = script.slice(opening[0].length, closing.index).trim();
  const rows = body
    .split('{', MAX_ROWS + 1)
    .slice(1)
    .map(readRow);
  // A row whose position is spoilt takes that of another bulletin about the same event.
  const placedRows = new Map(rows.filter((row) => pointAt(row.lat, row.lon)).map((row) => [row.id, row]));
  const listings = rows.flatMap((row) => {
    const issuedMs = timeOf(row.issueTime) ?? timeOf(row.createdDB);
    const sibling = placedRows.get(row.id);
    const origin = originOf({
      point: pointAt(row.lat, row.lon) ?? pointAt(sibling?.lat, sibling?.lon),
      timeMs: timeOf(row.originTime) ?? issuedMs,
      location: row.quakeLocation,
      magnitude: row.magnitude,
      depth: row.depth,
      depthUnit: row.depthType,
    });
    return listingAt(`${row.URL?.replace(/\/$/, '')}/${row.WMOID}`, issuedMs, origin) ?? [];
  });
  if (body && listings.length === 0) throw new SourceFailure('unreadable');
  return { listings, skipped: rows.length - listings.length };
}

const MAGNITUDE = /Preliminary Magnitude:\s*(?:<\/\w+>\s*)?([\d.]+)/;
const Entry = v.object({ title: lenient(Text), updated: Text, 'geo:lat': Text, 'geo:long': Text });
const Atom = v.object({ feed: v.object({ entry: v.optional(v.array(Entry), []) }) });

/** A center's newest bulletin, if the feed has one. It does not say when the quake was, so the issue time stands in. */
export function readAtom(text: string): Listing | undefined {
  const atom = v.safeParse(Atom, parseXml(ofSaneLength(text), ['entry']));
  if (!atom.success) throw new SourceFailure('unreadable');
  const [entry] = atom.output.feed.entry;
  if (!entry) return undefined;

  const markup = text.slice(text.indexOf('<entry'), text.indexOf('</entry'));
  const issuedMs = timeOf(entry.updated);
  const origin = originOf({
    point: pointAt(entry['geo:lat'], entry['geo:long']),
    timeMs: issuedMs,
    location: entry.title,
    magnitude: MAGNITUDE.exec(markup)?.[1],
  });
  const listing = listingAt(markup, issuedMs, origin);
  if (!listing) throw new SourceFailure('unreadable');
  return listing;
}
