import { XMLParser, XMLValidator } from 'fast-xml-parser';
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
