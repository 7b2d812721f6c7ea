import * as v from 'valibot';
import { SourceFailure } from '../../failure';
import { lenient, Text } from '../../parse/fields';
import { parseXml } from '../../parse/xml';
import { listingAt, type Listing } from './listing';
import { originOf, pointAt, timeOf } from './origin';
import { ofSaneLength } from './reading';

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
