import { XMLParser, XMLValidator } from 'fast-xml-parser';
import * as v from 'valibot';
import { IsoTime } from '@lib/util/fields';
import { SourceFailure } from '../failure';

const MAX_DEPTH = 64;
const WEB_PAGE = /^(?:<\?xml[^>]*>\s*)?(?:<!doctype\s+html|<html)[\s>]/i;
/** The bare HTML one declares nothing, and can be part of an item's text. */
const DOCTYPE = /<!doctype(?! html>)/i;

const refusal = (reason: string, cause?: unknown) =>
  new SourceFailure('unreadable', { message: `The reply was refused because its XML ${reason}.`, cause });
const illFormed = (cause: unknown) => refusal('is cut short or ill-formed', cause);

function readTree(xml: string, listTags: readonly string[]): unknown {
  const parser = new XMLParser({
    parseTagValue: false,
    ignoreDeclaration: true,
    ignorePiTags: true,
    // Without this, numeric references such as &#039; stay as they are.
    htmlEntities: true,
    // The parser does not count the root.
    maxNestedTags: MAX_DEPTH - 1,
    isArray: (tag) => listTags.includes(tag),
  });
  try {
    return parser.parse(xml);
  } catch (cause) {
    throw /nested tags/.test(String(cause)) ? refusal(`is nested deeper than ${MAX_DEPTH} levels`) : illFormed(cause);
  }
}

/**
 * Reads XML into plain objects keyed by tag name, prefix included. Values stay strings, attributes are left out, and
 * the tags in `listTags` are arrays even when there is only one.
 */
export function parseXml(text: string, listTags: readonly string[]): unknown {
  const xml = text.trim();
  if (!xml.startsWith('<') || WEB_PAGE.test(xml)) throw new SourceFailure('unreadable');
  if (DOCTYPE.test(xml)) throw refusal('declares a DOCTYPE');

  // The parser goes first because it stops at the depth limit, but it forgives tags that are never closed.
  const tree = readTree(xml, listTags);
  const verdict = XMLValidator.validate(xml);
  if (verdict !== true) throw illFormed(verdict.err);
  return tree;
}

const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const NAMED_ZONES: Record<string, string> = {
  UT: 'Z',
  GMT: 'Z',
  EDT: '-04:00',
  EST: '-05:00',
  CDT: '-05:00',
  CST: '-06:00',
  MDT: '-06:00',
  MST: '-07:00',
  PDT: '-07:00',
  PST: '-08:00',
};
const RFC_822 = /^(?:[A-Z]+,? ?)?(\d\d?) ([A-Z]{3})[A-Z]* (\d\d|\d{4}) (\d\d?)(:\d\d(?::\d\d)?) ?(\S+)?$/;

/** Hermes cannot read an RFC 822 date that lacks its weekday or seconds, so it is rewritten as ISO. */
function toIso(stamp: string): string {
  const match = RFC_822.exec(stamp.trim().replace(/\s+/g, ' ').toUpperCase());
  if (!match) return stamp;
  const [, day = '', monthName = '', year = '', hour = '', minutes, zone = 'Z'] = match;
  const month = String(MONTHS.indexOf(monthName) + 1);
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return `${date}T${hour.padStart(2, '0')}${minutes}${NAMED_ZONES[zone] ?? zone.replace(/(\d\d)(\d\d)/, '$1:$2')}`;
}

/** An RSS date such as `Fri, 28 Aug 2026 15:07:17 +0000`, as epoch milliseconds. One with no zone is UTC. */
export const RssTime = v.pipe(v.string(), v.transform(toIso), IsoTime);
