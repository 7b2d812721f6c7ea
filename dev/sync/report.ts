import { sourceNames } from '@lib/events/describe';
import { countBySource } from '@lib/events/identity';
import { counted, dotted } from '@lib/util/text';
import { relativeTime } from '@lib/util/time';
import type { SyncResult } from './run';

const TOP = 15;

/** Feed text must not be able to steer the terminal. */
const printable = (line: string) => line.replace(/\p{Cc}/gu, ' ');

export function describeResult(result: SyncResult, now: number): string {
  const { events, sources, places, coasts, reach, notifications } = result;
  const counts = countBySource(events);
  const sourceLines = sources.map(({ source, enabled, status, lastError, skipped }) => {
    const detail = enabled
      ? dotted(counted(counts[source] ?? 0, 'event'), skipped > 0 && `${skipped} skipped`, lastError)
      : '';
    return `  ${source.padEnd(10)} ${(enabled ? status : 'off').padEnd(7)} ${detail}`;
  });
  const eventLines = events
    .slice(0, TOP)
    .map(
      (event) =>
        `  ${String(event.severityScore).padStart(3)}  ${dotted(event.title, relativeTime(event.activeMs, now), sourceNames(event).join(' + '))}`,
    );
  const reachLines = reach.map(({ place, severity, kind, eventId, intensity, windKmh }) => {
    const title = events.find(({ id }) => id === eventId)?.title ?? eventId;
    const figures = [
      intensity !== undefined && `intensity ${intensity.toFixed(1)}`,
      windKmh !== undefined && `${windKmh} km/h`,
    ];
    return `  ${place}: ${dotted(severity, title, kind, ...figures)}`;
  });
  const alertLines = notifications.map(({ title, body, quiet }) => `  ${dotted(title, body, quiet && 'quiet')}`);
  const sections = [
    ['Sources', ...sourceLines],
    [`Worst of ${counted(events.length, 'event')}`, ...eventLines],
    ['Places', ...places.map(({ name, lat, lon }) => `  ${name}: ${lat}, ${lon}`)],
    ['Coasts', ...coasts.map(({ place, level }) => `  ${place}: ${level}`)],
    ['Reach', ...reachLines],
    ['Notifications', ...alertLines],
  ];
  return sections
    .filter((lines) => lines.length > 1)
    .map((lines) => lines.map(printable).join('\n'))
    .join('\n\n');
}
