import type { HazardType } from './event';
import type { Severity } from './severity';

export const BULLET = '• ';

export interface NewsItem {
  id: string;
  kind: 'report' | 'alert' | 'tsunami';
  title: string;
  /** Plain text. A blank line separates paragraphs, and a list item is a line that starts with `BULLET`. */
  body: string;
  /** The publisher's name. */
  source: string;
  country?: string;
  publishedAt: string;
  url: string;
  severity?: Severity;
  /** The issuer's name for the alert: "Orange alert". */
  label?: string;
  hazard?: HazardType;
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
