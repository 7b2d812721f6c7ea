import * as v from 'valibot';
import type { HazardType } from '@lib/events/model';
import { countryByCode } from '@lib/geo/countries';
import { excerpt } from '../parse/excerpt';
import { htmlToText } from '../parse/html';
import { countryByFormalName } from './countries';
import type { Disaster } from './model';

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

export const Glide = v.pipe(v.string(), v.trim(), v.toUpperCase(), v.regex(/^[A-Z]{2}-\d{4}-\d{6}-\w{3}$/));

interface ListedDisaster extends Omit<Disaster, 'type' | 'summary' | 'countries'> {
  html: string;
  countryNames: readonly string[];
}

function typeOf({ glide, name }: ListedDisaster): HazardType | undefined {
  // FR is mostly fires in buildings and camps.
  return glide.startsWith('FR') && /wild ?fire/i.test(name) ? 'wildfire' : GLIDE_TYPES[glide.slice(0, 2)];
}

/** Countries are listed by alphabet, so only the GLIDE number says which was hit hardest. */
const mainCountryOf = ({ glide }: ListedDisaster) => countryByCode(glide.slice(-3));

/** `null` for what is no natural hazard, such as an epidemic, and `undefined` for one that cannot be placed. */
export function toDisaster(listed: ListedDisaster): Disaster | null | undefined {
  const [type, mainCountry] = [typeOf(listed), mainCountryOf(listed)];
  if (!type) return null;
  if (!mainCountry) return undefined;
  const { html, countryNames, ...facts } = listed;
  const others = countryNames.flatMap((name) => countryByFormalName(name)?.code ?? []);
  const countries = [...new Set([mainCountry.code, ...others])];
  return {
    ...facts,
    type,
    countries,
    summary: excerpt(htmlToText(html).replace(OPENING_ELLIPSIS, ''), SUMMARY_LENGTH),
  };
}

/** Ends a record's schema, so that a hazard with no country is counted as skipped. */
export const Placed = v.custom<Disaster | null>((disaster) => disaster !== undefined);
