import * as v from 'valibot';
import { countryByCode, countryByName } from '@lib/geo/countries';
import { LatLon } from '@lib/geo/distance';
import { HAZARD_TYPES, type HazardType } from '@lib/model/event';
import { SOURCES } from '@lib/model/sources';
import { readonlyArray, Text, WebLink } from '@lib/util/fields';
import { nameList } from '@lib/util/text';
import { excerpt, htmlToText } from '../parse/html';

export const Disaster = v.object({
  /** The whole GLIDE number: `EQ-2026-000083-PHL`. */
  glide: v.string(),
  type: v.picklist(HAZARD_TYPES),
  /** As ReliefWeb writes it: "Ghana: Floods - Jun 2026". */
  name: v.string(),
  url: v.string(),
  summary: v.string(),
  /** Alpha-2 codes, starting with the country that the disaster is placed in. */
  countries: v.array(v.string()),
  startedMs: v.number(),
  /** The rest come only from the API. */
  updatedMs: v.optional(v.number()),
  status: v.optional(v.picklist(['open', 'closed'])),
  position: v.optional(LatLon),
});
export type Disaster = v.InferOutput<typeof Disaster>;

const Report = v.object({
  kind: v.literal('report'),
  ...v.entriesFromList(['id', 'title', 'body', 'source', 'publishedAt', 'url'], v.string()),
  country: v.optional(v.string()),
  ...v.entriesFromList(['countries', 'glides'], v.optional(v.array(v.string()))),
  ...v.entriesFromList(['hazard', 'titleHazard'], v.optional(v.picklist(HAZARD_TYPES))),
});
export type ReliefReport = v.InferOutput<typeof Report>;

export const ReliefWebCache = v.object({
  reports: readonlyArray(Report),
  disasters: readonlyArray(Disaster),
});
export type ReliefWebCache = v.InferOutput<typeof ReliefWebCache>;

/** A title or a name, which can come with its entities escaped twice. */
export const Name = v.pipe(v.string(), v.maxLength(600), v.transform(htmlToText), Text);
export const PageLink = v.pipe(WebLink, v.maxLength(2000));
export const Html = v.fallback(v.string(), '');

/** ReliefWeb uses the UN's formal names: "Venezuela (Bolivarian Republic of)". */
const countryByFormalName = (name: string) => countryByName(name) ?? countryByName(name.split(' (')[0]!);

const countryCodes = (formalNames: readonly string[]) =>
  formalNames.flatMap((name) => countryByFormalName(name)?.code ?? []);

/** Short enough for a row: "Chad, Sudan and 3 more". */
const countriesInBrief = (formalNames: readonly string[]) =>
  nameList(formalNames.map((name) => countryByFormalName(name)?.name ?? name)) || undefined;

const SUMMARY_LENGTH = 900;
const OPENING_ELLIPSIS = /^\[(?:\.{3}|…)\] */;

const GLIDE_TYPES: Record<string, HazardType> = {
  EQ: 'earthquake',
  TS: 'tsunami',
  VO: 'volcano',
  DR: 'drought',
  WF: 'wildfire',
  FL: 'flood',
  FF: 'flood',
  TC: 'storm',
  EC: 'storm',
  ST: 'storm',
  VW: 'storm',
  SS: 'storm',
  LS: 'other',
  MS: 'other',
  AV: 'other',
  CW: 'other',
  HT: 'other',
};

/** Epidemics, accidents and insects, even where the title blames a flood. */
const NOT_NATURAL = /^(EP|AC|IN)/;
const WILDFIRE = /\b(wild|forest|bush) ?fire/i;

/** Causes come before their effects, so a storm that floods is a storm. */
const TITLE_TYPES: [HazardType, RegExp][] = [
  ['earthquake', /\bearthquake/i],
  ['volcano', /\b(volcan|eruption)/i],
  ['tsunami', /\btsunami/i],
  ['storm', /storms?\b|\b(cyclone|typhoon|hurricane|tornado|blizzard|tropical depression|(hail|winds?)\b)/i],
  ['wildfire', WILDFIRE],
  ['flood', /flood|\b(heavy|torrential) rain/i],
  ['drought', /\b(drought|dry spell)/i],
  ['other', /\b((land|mud|rock) ?slide|avalanche|(cold|heat) ?wave|dzud|snowfall)/i],
];

const hazardNamedIn = (title: string) => TITLE_TYPES.find(([, words]) => words.test(title))?.[0];

const GLIDES_IN_TEXT = /\b[A-Z]{2}-\d{4}-\d{6}-[A-Z]{3}\b/g;
export const Glide = v.pipe(v.string(), v.trim(), v.toUpperCase(), v.regex(/^[A-Z]{2}-\d{4}-\d{6}-\w{3}$/));

interface ListedDisaster extends Omit<Disaster, 'type' | 'summary' | 'countries'> {
  html: string;
  countryNames: readonly string[];
}

function typeOf({ glide, name }: ListedDisaster): HazardType | undefined {
  if (NOT_NATURAL.test(glide)) return undefined;
  // FR is mostly fires in buildings and camps.
  if (glide.startsWith('FR')) return WILDFIRE.test(name) ? 'wildfire' : undefined;
  return GLIDE_TYPES[glide.slice(0, 2)] ?? hazardNamedIn(name);
}

/** Countries are listed by alphabet, so only the GLIDE number says which was hit hardest. */
const mainCountryOf = ({ glide }: ListedDisaster) => countryByCode(glide.slice(-3));

/** `null` for what is no natural hazard, such as an epidemic, and `undefined` for one that cannot be placed. */
export function toDisaster(listed: ListedDisaster): Disaster | null | undefined {
  const [type, mainCountry] = [typeOf(listed), mainCountryOf(listed)];
  if (!type) return null;
  if (!mainCountry) return undefined;
  const { html, countryNames, ...facts } = listed;
  const countries = [...new Set([mainCountry.code, ...countryCodes(countryNames)])];
  return {
    ...facts,
    type,
    countries,
    summary: excerpt(htmlToText(html).replace(OPENING_ELLIPSIS, ''), SUMMARY_LENGTH),
  };
}

/** Ends a record's schema, so that a hazard with no country is counted as skipped. */
export const Placed = v.custom<Disaster | null>((disaster) => disaster !== undefined);

/** Rights stay with each publisher, so the reader shows an opening and links to the rest. */
const BODY_LENGTH = 4000;
const MOST_PUBLISHERS = 6;
const ATTACHMENT_NOTICE = /^Please refer to the attached [\w ]+\.$/;
const SHOUTED_HEADING = /^(?=.*[A-Z]{7}|.*[A-Z] [A-Z])[A-Z\d &,:/-]{7,60}$/;

const HAZARDS = new Map<string, HazardType>([
  ['Earthquake', 'earthquake'],
  ['Tsunami', 'tsunami'],
  ['Volcano', 'volcano'],
  ['Tropical Cyclone', 'storm'],
  ['Severe Local Storm', 'storm'],
  ['Wild Fire', 'wildfire'],
  ['Flash Flood', 'flood'],
  ['Flood', 'flood'],
  ['Drought', 'drought'],
  ['Land Slide', 'other'],
  ['Mud Slide', 'other'],
  ['Snow Avalanche', 'other'],
  ['Cold Wave', 'other'],
  ['Heat Wave', 'other'],
]);

interface ListedReport {
  title: string;
  url: string;
  html: string;
  publishedMs: number;
  publishers: readonly string[];
  countries: readonly string[];
  topics: readonly string[];
  /** Only the API lists them. */
  glides?: readonly string[];
}

const lowerVoice = (paragraph: string) =>
  SHOUTED_HEADING.test(paragraph) ? paragraph.replace(/\B[A-Z]+/g, (letters) => letters.toLowerCase()) : paragraph;

function bodyOf(html: string): string {
  const paragraphs = htmlToText(html).split('\n\n');
  const prose = paragraphs.filter((paragraph) => !ATTACHMENT_NOTICE.test(paragraph)).map(lowerVoice);
  return excerpt(prose.join('\n\n'), BODY_LENGTH);
}

export function toNewsItem({
  title,
  url,
  html,
  publishedMs,
  publishers,
  countries,
  topics,
  glides = [],
}: ListedReport): ReliefReport {
  const body = bodyOf(html);
  return {
    id: url,
    kind: 'report',
    title,
    body,
    source: publishers.slice(0, MOST_PUBLISHERS).join(', ') || SOURCES.reliefweb.shortName,
    country: countriesInBrief(countries),
    countries: countryCodes(countries),
    glides: [...new Set([...glides, ...(`${title} ${body}`.match(GLIDES_IN_TEXT) ?? [])])],
    titleHazard: hazardNamedIn(title),
    publishedAt: new Date(publishedMs).toISOString(),
    url,
    // Causes are listed before their effects, so a cyclone that floods is a storm.
    hazard: [...HAZARDS].find(([topic]) => topics.includes(topic))?.[1],
  };
}
