import * as v from 'valibot';
import { IsoTime, Latitude, lenient, listOf, Longitude } from '@lib/util/fields';
import type { Poll } from '../adapter';
import { readJsonReply, readRecords } from '../parse/records';
import { Glide, Html, Name, PageLink, Placed, toDisaster, toNewsItem } from './items';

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
      disaster: listOf(v.object({ glide: Glide })),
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
      glides: fields.disaster.map(({ glide }) => glide),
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

const rowsOf = (json: string) => readJsonReply(Reply, json).data;

export const readApiReports = (json: string, poll: Pick<Poll<unknown>, 'skipped'>) =>
  readRecords(Report, rowsOf(json), poll);
export const readApiDisasters = (json: string, poll: Pick<Poll<unknown>, 'skipped'>) =>
  readRecords(Disaster, rowsOf(json), poll);
