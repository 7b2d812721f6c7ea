import type { Permission } from '@lib/alerts/alert';
import { HAZARD_LABELS, HAZARD_TYPES, type HazardType } from '@lib/model/event';
import { isTsunamiCenter, SOURCES } from '@lib/model/sources';
import type { Settings } from '@lib/settings/settings';
import { counted, nameList } from '@lib/util/text';
import { DAY, HOUR, relativeTime } from '@lib/util/time';
import type { SourceState } from './poller';

/** Phones put checks off for hours as a matter of course. Beyond this they have most likely stopped. */
const CHECKS_STOPPED_MS = 8 * HOUR;
const POSITION_STALE_MS = 2 * DAY;

export type BackgroundAccess = 'allowed' | 'blocked' | 'unsupported';

/** A kind of notification, which Android lets the user switch off by itself. */
export interface Channel {
  name: string;
  isOn: boolean;
}

/** Where a finding is put right. */
export type Remedy = 'system' | 'place' | 'sources' | 'settings' | 'alerts' | 'alertTypes' | 'storage';

export interface Finding {
  subject:
    | 'Notifications'
    | 'Position'
    | 'Background checks'
    | 'Sources'
    | 'Updates'
    | 'Types shown'
    | 'Alerts by type'
    | 'Storage';
  detail: string;
  remedy: Remedy;
  /** Set when this stands between the user and an alert: what is wrong, in a line. */
  problem?: string;
  /** The problem is a deliberate, partial choice or has a banner of its own, so only the alert screens tell it. */
  quiet?: boolean;
  /** Nothing is known to be wrong, but it has not been seen to work. */
  unconfirmed?: boolean;
}

interface Facts {
  settings: Settings;
  permission: Permission;
  channels: readonly Channel[];
  background: BackgroundAccess;
  lastCheckMs?: number;
  /** What is wrong with the user's stored data, in a sentence. */
  storageTrouble?: string;
  sources: readonly SourceState[];
  now: number;
}

type Check = (facts: Facts) => Omit<Finding, 'subject' | 'remedy'> & { remedy?: Remedy };

const notifications: Check = ({ permission, channels }) => {
  const off = channels.filter(({ isOn }) => !isOn).map(({ name }) => `“${name}”`);
  if (permission !== 'granted' || (off.length > 0 && off.length === channels.length)) {
    return {
      detail: 'Not allowed. Turn them on for Terrawake in system settings.',
      problem: 'Alerts cannot reach you: notifications are off',
    };
  }
  if (off.length === 0) return { detail: 'Allowed' };
  const problem = `Your phone blocks ${nameList(off, Infinity)}`;
  return {
    detail: `${problem}. Turn them on under Terrawake’s notifications in system settings.`,
    problem,
    quiet: true,
  };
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
  if (background === 'allowed' && !(settings.alertsOn && silentMs > CHECKS_STOPPED_MS)) {
    if (lastCheckMs !== undefined) return { detail: last };
    // A phone accepts the task even when it will never run it, so only a check that has run is proof.
    return {
      detail:
        'Unconfirmed: none has run yet. With alerts on, leave the app in the background and look again in a few hours.',
      unconfirmed: true,
    };
  }
  return {
    detail: `${last}. Allow background activity for Terrawake, exempt it from battery saving, and do not swipe it out of the app switcher.`,
    problem: 'Your phone is not running background checks',
  };
};

const namesOf = (states: readonly SourceState[]) =>
  nameList(
    states.map(({ source }) => SOURCES[source].shortName),
    Infinity,
  );

const sourcesOn: Check = ({ sources }) => {
  const off = sources.filter(({ enabled }) => !enabled);
  if (off.length === sources.length)
    return { detail: 'All are switched off. Switch some on in Sources.', problem: 'Alerts have no sources' };
  if (off.length === 0) return { detail: 'All are switched on' };
  const stopped = `No alerts from ${namesOf(off)}`;
  const coasts = off.some(({ source }) => isTsunamiCenter(source)) ? ', tsunami alerts included' : '';
  return {
    detail: `${stopped}${coasts}. Switch ${off.length > 1 ? 'them' : 'it'} on in Sources.`,
    problem: `${stopped}: switched off`,
    quiet: true,
  };
};

const updates: Check = ({ sources }) => {
  const failing = sources.filter(({ enabled, lastError }) => enabled && lastError);
  if (failing.length === 0) return { detail: 'No source is failing' };
  const problem = `Not updating: ${namesOf(failing)}`;
  return { detail: `${problem}. Check your connection; the app keeps trying.`, problem, quiet: true };
};

const isHidden = (type: HazardType, { enabledTypes }: Settings) => !enabledTypes.includes(type);
const isOff = (type: HazardType, { typeThresholds }: Settings) => typeThresholds[type] === 'off';

function silenced(types: readonly HazardType[], settings: Settings, cause: string, advice: string): ReturnType<Check> {
  const names = nameList(
    types.map((type) => HAZARD_LABELS[type]),
    Infinity,
  );
  const stopped = `No alerts for ${types.length === HAZARD_TYPES.length ? 'any hazard type' : names}`;
  return {
    detail: `${stopped}. ${advice}.`,
    problem: `${stopped}: ${cause}`,
    quiet: HAZARD_TYPES.some((type) => !isHidden(type, settings) && !isOff(type, settings)),
  };
}

const typesShown: Check = ({ settings }) => {
  const hidden = HAZARD_TYPES.filter((type) => isHidden(type, settings));
  if (hidden.length === 0) return { detail: 'None is hidden' };
  return silenced(hidden, settings, 'hidden in Settings', 'A type alerts only while it is shown in Settings');
};

const alertsByType: Check = ({ settings }) => {
  const off = HAZARD_TYPES.filter((type) => isOff(type, settings));
  if (off.length === 0) return { detail: 'None is set to Off' };
  return {
    ...silenced(off, settings, 'set to Off', 'Choose a level in place of Off'),
    remedy: off.every((type) => type === 'tsunami') ? 'alerts' : 'alertTypes',
  };
};

const storage: Check = ({ storageTrouble }) => ({
  detail: storageTrouble ?? 'Your settings and places are saved',
  problem: storageTrouble,
  quiet: true,
});

/** Everything that an alert depends on, and whether it is in order. */
export const selfCheck = (facts: Facts): Finding[] => [
  { subject: 'Notifications', remedy: 'system', ...notifications(facts) },
  { subject: 'Position', remedy: 'place', ...position(facts) },
  { subject: 'Background checks', remedy: 'system', ...backgroundChecks(facts) },
  { subject: 'Sources', remedy: 'sources', ...sourcesOn(facts) },
  { subject: 'Updates', remedy: 'sources', ...updates(facts) },
  { subject: 'Types shown', remedy: 'settings', ...typesShown(facts) },
  { subject: 'Alerts by type', remedy: 'alertTypes', ...alertsByType(facts) },
  { subject: 'Storage', remedy: 'storage', ...storage(facts) },
];
