import type { HazardType } from './event';
import type { Severity } from './severity';

export const BULLET = '• ';

export interface NewsItem {
  id: string;
  kind: 'report' | 'alert' | 'tsunami';
  title: string;
  /** Plain text. A blank line separates paragraphs, and a list item is a line that starts with `BULLET`. */
  body: string;
  /** `body` with miles first, where the app wrote it and it holds measurements. */
  imperialBody?: string;
  /** The publisher's name. */
  source: string;
  country?: string;
  /** Alpha-2 codes of every country that the item is about, where its source lists them. */
  countries?: readonly string[];
  publishedAt: string;
  url: string;
  severity?: Severity;
  /** The issuer's name for the alert: "Orange alert". */
  label?: string;
  /** The band that has the colour which `label` names. A Green alert scores as moderate, and that is amber. */
  labelBand?: Severity;
  hazard?: HazardType;
  /** The hazard that a report's title names. Its tags also list whatever it mentions in passing. */
  titleHazard?: HazardType;
  /** The whole GLIDE numbers of the disasters that a report cites. */
  glides?: readonly string[];
  inForce?: boolean;
  /** Any id of the event that the item is about. */
  eventId?: string;
  /** A bulletin's number in its thread. */
  number?: number;
  /** What the issuer tells people to do, in its own words. */
  instruction?: string;
  /** A bulletin as issued, whose line breaks and columns matter. */
  officialText?: string;
  /** The bulletins that this one supersedes, newest first. */
  earlier?: readonly NewsItem[];
}
