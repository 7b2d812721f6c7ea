import type { HazardType } from '@lib/events/model';
import type { NewsItem } from '@lib/news/model';
import { excerpt } from '../parse/excerpt';
import { htmlToText } from '../parse/html';
import { SOURCES } from '../profiles';
import { countriesInBrief } from './countries';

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
]);

interface ListedReport {
  title: string;
  url: string;
  html: string;
  publishedMs: number;
  publishers: readonly string[];
  countries: readonly string[];
  topics: readonly string[];
}

const lowerVoice = (paragraph: string) =>
  SHOUTED_HEADING.test(paragraph) ? paragraph.replace(/\B[A-Z]+/g, (letters) => letters.toLowerCase()) : paragraph;

function bodyOf(html: string): string {
  const paragraphs = htmlToText(html).split('\n\n');
  const prose = paragraphs.filter((paragraph) => !ATTACHMENT_NOTICE.test(paragraph)).map(lowerVoice);
  return excerpt(prose.join('\n\n'), BODY_LENGTH);
}

export function toNewsItem({ title, url, html, publishedMs, publishers, countries, topics }: ListedReport): NewsItem {
  return {
    id: url,
    kind: 'report',
    title,
    body: bodyOf(html),
    source: publishers.slice(0, MOST_PUBLISHERS).join(', ') || SOURCES.reliefweb.shortName,
    country: countriesInBrief(countries),
    publishedAt: new Date(publishedMs).toISOString(),
    url,
    // Causes are listed before their effects, so a cyclone that floods is a storm.
    hazard: [...HAZARDS].find(([topic]) => topics.includes(topic))?.[1],
  };
}
