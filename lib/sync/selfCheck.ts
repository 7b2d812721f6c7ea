import type { Permission } from '@lib/alerts/alert';
import type { PastAlert } from '@lib/alerts/history';
import { isTsunamiCenter, SOURCES } from '@lib/model/sources';
import type { Settings } from '@lib/settings/settings';
import { counted, nameList } from '@lib/util/text';
import { DAY, HOUR, MINUTE, relativeTime } from '@lib/util/time';
import type { SourceState } from './poller';

/** Phones put checks off for hours as a matter of course. Beyond this they have most likely stopped. */
const CHECKS_STOPPED_MS = 8 * HOUR;
const POSITION_STALE_MS = 2 * DAY;

export type BackgroundAccess = 'allowed' | 'blocked' | 'unsupported';

export interface Finding {
  subject: 'Notifications' | 'Position' | 'Background checks' | 'Delivery' | 'Sources';
  detail: string;
  /** Set when this stands between the user and an alert: what is wrong, in a line. */
  problem?: string;
}

interface Facts {
  settings: Settings;
  permission: Permission;
  background: BackgroundAccess;
  lastCheckMs?: number;
  history: readonly PastAlert[];
  sources: readonly SourceState[];
  now: number;
}

type Check = (facts: Facts) => Omit<Finding, 'subject'>;

const notifications: Check = ({ permission }) =>
  permission === 'granted'
    ? { detail: 'Allowed' }
    : {
        detail: 'Not allowed. Turn them on for Terrawake in system settings.',
        problem: 'Alerts cannot reach you: notifications are off',
      };

const position: Check = ({ settings: { manualLocation, lastPosition, savedPlaces }, now }) => {
  if (manualLocation) return { detail: `${manualLocation.name}, chosen by you` };
  if (lastPosition) {
    const detail = `Near ${lastPosition.name}, seen ${relativeTime(lastPosition.seenMs, now)}`;
    return {
      detail,
      problem: now - lastPosition.seenMs > POSITION_STALE_MS ? 'Alerts are using an old position' : undefined,
    };
  }
  return savedPlaces.length > 0
    ? { detail: `Not set. Alerts cover your ${counted(savedPlaces.length, 'saved place')}.` }
    : { detail: 'Not set. Alerts need to know where to look.', problem: 'Alerts need a place. Set where you are' };
};

const backgroundChecks: Check = ({ background, lastCheckMs, settings, now }) => {
  if (background === 'unsupported') return { detail: 'A browser checks only while this page is open.' };
  const last =
    lastCheckMs === undefined ? 'No background check yet' : `Last background check ${relativeTime(lastCheckMs, now)}`;
  const silentMs = now - Math.max(lastCheckMs ?? 0, settings.alertsOnSinceMs ?? now);
  if (background === 'allowed' && !(settings.alertsOn && silentMs > CHECKS_STOPPED_MS)) return { detail: last };
  return {
    detail: `${last}. Allow background activity for Terrawake, exempt it from battery saving, and do not swipe it out of the app switcher.`,
    problem: 'Your phone is not running background checks',
  };
};

/** An alert is never sent twice, so one that the app was stopped in the middle of is pointed out instead. */
const delivery: Check = ({ history, now }) => {
  const doubtful = history.find(
    ({ confirmed, firedMs }) => !confirmed && now - firedMs > MINUTE && now - firedMs < DAY,
  );
  return doubtful
    ? {
        detail: `The app was stopped while sending “${doubtful.title}”.`,
        problem: `You may have missed an alert. ${doubtful.title}`,
      }
    : { detail: 'No alert was interrupted in the past day' };
};

const sources: Check = (facts) => {
  const enabled = facts.sources.filter((state) => state.enabled);
  const failing = enabled.filter((state) => state.lastError).map(({ source }) => SOURCES[source].shortName);
  if (enabled.length === 0) return { detail: 'All are switched off.', problem: 'Alerts have no sources' };
  const centerIsOff = facts.sources.some((state) => !state.enabled && isTsunamiCenter(state.source));
  if (failing.length === 0 && (centerIsOff || !facts.settings.enabledTypes.includes('tsunami'))) {
    return {
      detail: centerIsOff ? 'A tsunami center is switched off.' : 'Tsunamis are hidden in Settings.',
      problem: 'Tsunami alerts for your coast have stopped',
    };
  }
  return failing.length === 0
    ? { detail: `${counted(enabled.length, 'source')} on, none failing` }
    : { detail: `Not updating: ${nameList(failing, Infinity)}`, problem: 'Some sources are not updating' };
};

/** Everything that an alert depends on, and whether it is in order. */
export const selfCheck = (facts: Facts): Finding[] => [
  { subject: 'Notifications', ...notifications(facts) },
  { subject: 'Position', ...position(facts) },
  { subject: 'Background checks', ...backgroundChecks(facts) },
  { subject: 'Delivery', ...delivery(facts) },
  { subject: 'Sources', ...sources(facts) },
];
