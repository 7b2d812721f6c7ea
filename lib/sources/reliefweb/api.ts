import * as v from 'valibot';
import type { Turn } from '../adapter';
import { IsoTime, Latitude, lenient, Longitude } from '../parse/fields';
import { parseJson } from '../parse/json';
import { readRecords } from '../parse/records';
import { Glide, Placed, toDisaster } from './disasters';
import { Html, listOf, Name, PageLink } from './fields';
import { toNewsItem } from './reports';

const Reply = v.object({ data: v.array(v.unknown()) });

const Named = v.pipe(
  v.union([v.object({ name: Name }), v.object({ shortname: Name })]),
  v.transform((entry) => ('name' in entry ? entry.name : entry.shortname)),
);

const Status = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.picklist(['alert', 'ongoing', 'current', 'external', 'past', 'alert-archive']),
  v.transform((status) => (status === 'past' || status === 'alert-archive' ? 'closed' : 'open')),
);

const LINKS = { url_alias: lenient(PageLink), url: lenient(PageLink) };

/** The alias is the link that RSS gives, so a report has one id on both routes. */
const linkOf = (fields: { url_alias?: string; url?: string }) => fields.url_alias ?? fields.url ?? '';

const Report = v.pipe(
  v.object({
    fields: v.object({
      ...LINKS,
      title: Name,
      'body-html': Html,
      date: v.object({ created: IsoTime }),
      source: listOf(Named),
      primary_country: lenient(Named),
      disaster_type: listOf(Named),
    }),
  }),
  v.check(({ fields }) => linkOf(fields) !== ''),
  v.transform(({ fields }) =>
    toNewsItem({
      title: fields.title,
      url: linkOf(fields),
      html: fields['body-html'],
      publishedMs: fields.date.created,
      publishers: fields.source,
      countries: fields.primary_country ? [fields.primary_country] : [],
      topics: fields.disaster_type,
    }),
  ),
);

const Disaster = v.pipe(
  v.object({
    fields: v.object({
      ...LINKS,
      name: Name,
      glide: Glide,
      status: lenient(Status),
      'description-html': Html,
      date: v.object({ event: IsoTime, changed: lenient(IsoTime) }),
      country: listOf(Named),
      primary_country: lenient(v.object({ location: v.object({ lat: Latitude, lon: Longitude }) })),
    }),
  }),
  v.check(({ fields }) => linkOf(fields) !== ''),
  v.transform(({ fields }) =>
    toDisaster({
      glide: fields.glide,
      name: fields.name,
      url: linkOf(fields),
      startedMs: fields.date.event,
      html: fields['description-html'],
      countryNames: fields.country,
      updatedMs: fields.date.changed,
      status: fields.status,
      position: fields.primary_country?.location,
    }),
  ),
  Placed,
);

const rowsOf = (json: string) => v.parse(Reply, parseJson(json)).data;

export const readApiReports = (json: string, turn: Pick<Turn<unknown>, 'skipped'>) =>
  readRecords(Report, rowsOf(json), turn);
export const readApiDisasters = (json: string, turn: Pick<Turn<unknown>, 'skipped'>) =>
  readRecords(Disaster, rowsOf(json), turn);
