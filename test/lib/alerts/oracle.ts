import { DAY } from '@lib/util/time';
import { hazardOf } from './randomWorld';

// What a user with alerts at severe and 500 km should hear, worked out from latitudes and none of the app's rules.

const bandOf = (score) => (score >= 85 ? 3 : score >= 60 ? 2 : 1);
const codesIn = (segments = []) => segments.flatMap(({ zones = [] }) => zones.map(({ code }) => code));
const spotsOf = ({ zones, polygons }) => zones?.map(({ code }) => parseInt(code)) ?? [Math.round(polygons[0][0][1])];

/** One event's status, by its reports, most reliable first. */
function statusOf(own) {
  const [lead] = own;
  return {
    open: own.some((each) => each.status === 'open' && (each === lead || each.activeMs > lead.activeMs)),
    band: bandOf(Math.max(...own.map(({ severityScore }) => severityScore))),
  };
}

/** The band of an open weather alert at a latitude that it holds, and otherwise 0. */
const bandAt = (event, lat) =>
  event?.status === 'open' && event.segments?.some((segment) => spotsOf(segment).includes(lat))
    ? bandOf(event.severityScore)
    : 0;

/** What the reports call for at these latitudes: a `mention`, an alert for being `near`, or one that must `sound`. */
function callsFor(reports, latitudes, now) {
  const rowOf = ({ id }) => id.match(/:(\d+[vw])/)[1];
  return [...new Set(reports.map(rowOf))].flatMap((row) => {
    const own = reports.filter((each) => rowOf(each) === row);
    const [lead, hazard, { open, band }] = [own[0], parseInt(row), statusOf(own)];
    if (!open || band < 2) return [];
    if (lead.segments) {
      return latitudes.flatMap((lat) => {
        const holding = lead.segments.filter((segment) => spotsOf(segment).includes(lat));
        if (holding.length > 0) return { hazard, lat, need: 'sound', zones: codesIn(holding) };
        return lead.segments.flatMap(spotsOf).some((spot) => Math.abs(spot - lat) <= 3)
          ? { hazard, lat, need: 'mention' }
          : [];
      });
    }
    const isRecent =
      lead.type === 'storm' ? own.some(({ activeMs }) => now - activeMs <= 7 * DAY) : now - lead.activeMs <= DAY;
    return latitudes.flatMap((lat) => (isRecent && Math.abs(lat - lead.lat) <= 3 ? { hazard, lat, need: 'near' } : []));
  });
}

const SATISFIED_BY = { mention: ['mention', 'folded', 'sound'], near: ['folded', 'sound'], sound: ['sound'] };
const WARRANTED_BY = { mention: ['mention'], folded: ['near'], sound: ['near', 'sound'] };

/** Listens to one phone, and lists what it told wrongly or failed to tell. `user` is where they are and what they saved. */
export function createOracle(user) {
  const faults = [];
  const happened = new Set();
  /** Each thing that a place heard. Until it is `logged`, a kill allows it to be repeated. */
  const heard = [];
  /** By starred hazard: its status at the last alert that was logged. */
  const watched = new Map();
  /** The band that each starred hazard had at each place when it was starred. */
  const starredAt = [];
  /** What becomes true at the next write of the log. */
  let awaitingLog = [];
  /** Alerts that were shown, and of whose hazard nothing has been logged since. */
  let unlogged = [];
  let warranted = [];

  const latitudes = () => [...new Set([user.here, ...user.saved])];
  const listenerAt = (lat) => (user.saved.includes(lat) ? lat : 'here');
  const heardAt = (hazard, lat) => heard.filter((each) => each.hazard === hazard && each.by.has(listenerAt(lat)));
  const knownAt = (hazard, lat) =>
    [...starredAt, ...heard].filter((each) => each.hazard === hazard && each.by.has(listenerAt(lat)));
  const listenersAt = (lat) => new Set(lat === user.here ? [listenerAt(lat), 'here'] : [lat]);
  const differ = (a, b) => a.open !== b.open || a.band !== b.band;

  function hearAt(hazard, lat, as, event) {
    const pair = `${as} of ${hazard} at ${lat}`;
    const grounds = warranted.filter((call) => call.hazard === hazard && call.lat === lat);
    const isWarranted = grounds.some(({ need }) => WARRANTED_BY[as].includes(need));

    const before = heardAt(hazard, lat).filter((each) => each.logged && each.as !== 'rise');
    const final = before.filter((each) => as === 'mention' || each.as !== 'mention');
    const listed = codesIn(event?.segments?.filter((segment) => spotsOf(segment).includes(lat)));
    const addsZones = listed.some((code) => !final.some(({ zones }) => zones.includes(code)));
    const isRepeat = final.length > 0 && !addsZones;

    const band = bandAt(event, lat);
    const hasRisen = watched.has(hazard) && !knownAt(hazard, lat).some((each) => each.logged && each.band >= band);
    const isRise = band > 0 && hasRisen && (isRepeat || band < 2);
    if (!isRise && !isWarranted) faults.push(`unwarranted ${pair}`);
    if (!isRise && isRepeat) faults.push(`repeated ${pair}`);
    happened.add(isRise ? 'rise' : final.length > 0 ? 'new zones' : before.length > 0 ? 'sound after mention' : as);

    const news = isRise ? { as: 'rise', zones: [] } : { as, zones: codesIn(event?.segments) };
    const record = { hazard, lat, band, ...news, by: listenersAt(lat), moves: user.moves, logged: false };
    heard.push(record);
    awaitingLog.push(() => (record.logged = true));
    return `${pair} for ${listenerAt(lat)} ${isRise ? band : listed}`;
  }

  /** Gives whether it is a change for the worse, or nothing if it is no change. */
  function hearStatus(hazard, status) {
    const last = watched.get(hazard);
    if (!last || !differ(last, status)) return undefined;
    awaitingLog.push(() => watched.set(hazard, status));
    return status.band > last.band || (status.open && !last.open);
  }

  return {
    faults,
    happened,
    isLogged: (hazard) => heard.some((each) => each.hazard === hazard && each.logged),
    star(hazard, reports) {
      const own = reports.filter(({ id }) => hazardOf(id) === hazard);
      watched.set(hazard, statusOf(own));
      for (const lat of latitudes())
        starredAt.push({ hazard, lat, band: bandAt(own[0], lat), by: listenersAt(lat), logged: true });
    },
    startStep: () => void (warranted = []),
    /** Whatever the phone holds at any moment of a step may be told in that step. */
    holds: (reports, now) => warranted.push(...callsFor(reports, latitudes(), now)),

    /** An alert about one event reached the system, which showed it unless it was `skipped` for being in the `tray`. */
    hear(alert, { skipped, tray }) {
      const { event, title, body, quiet } = alert;
      const hazard = hazardOf(event.id);
      const pairs = alert.places.map((name) => {
        const isAway = /\d km \w+ of /.test(body.split('; ').find((clause) => clause.includes(name)));
        const as = event.segments && isAway ? 'mention' : 'sound';
        return hearAt(hazard, Number(name.split(' ')[1]), as, event);
      });
      const status = statusOf([event]);
      const worse = hearStatus(hazard, status);
      if (worse !== undefined) happened.add(worse ? 'worsening' : 'easing');
      else if (pairs.length === 0) faults.push(`no news in ${title}`);
      if (quiet === Boolean(worse || pairs.some((pair) => pair.startsWith('sound'))))
        faults.push(`wrongly ${quiet ? 'quiet' : 'loud'}: ${title}`);

      const news = JSON.stringify([pairs.sort(), worse === undefined || status]);
      const isInTray = (other) =>
        other.news === news && event.ids.includes(other.alert.event.id) && tray.includes(other.alert);
      if (!skipped && unlogged.some(isInTray)) faults.push(`repeated from the tray: ${title}`);
      const wasShown = (other) => other.event && hazardOf(other.event.id) === hazard && other.quiet === quiet;
      if (skipped && !tray.some(wasShown)) faults.push(`skipped, though not in the tray: ${title}`);
      if (skipped) happened.add('skipped');
      else unlogged.push({ hazard, news, alert });
      awaitingLog.push(() => (unlogged = unlogged.filter((other) => other.hazard !== hazard)));
    },

    /** A summary names its places all together, so which event was for which is read from its log entries. */
    hearFolded(alert, entries) {
      for (const { eventId, places, watched: change } of entries) {
        const hazard = hazardOf(eventId);
        const isNamed = places.every(({ point }) => alert.places.includes(point.name));
        if (!isNamed || !alert.quiet || !alert.eventIds.map(hazardOf).includes(hazard))
          faults.push(`logged but not summarised: ${hazard}`);
        places.forEach(({ point }) => hearAt(hazard, point.lat, eventId.startsWith('nws') ? 'mention' : 'folded'));
        const band = ['minor', 'moderate', 'severe', 'extreme'].indexOf(change?.standing.severity);
        if (change) hearStatus(hazard, { open: change.standing.state === 'open', band });
        unlogged = unlogged.filter((other) => other.hazard !== hazard);
      }
    },

    logWritten: () => awaitingLog.splice(0).forEach((settle) => settle()),
    killed: () => void (awaitingLog = []),

    /** A saved place has heard what the user heard there, and they take along what it has heard. */
    shareAtSavedPlace({ logged }) {
      if (!user.saved.includes(user.here)) return;
      for (const each of [...starredAt, ...heard])
        if (each.lat === user.here && each.by.size === 1) each.by.add(user.here);
      for (const each of [...heard]) {
        if (!each.by.has(user.here) || each.by.has('here')) continue;
        if (logged) each.by.add('here');
        else heard.push({ ...each, lat: undefined, by: new Set(['here']), logged: false });
      }
    },

    /** After a check that nothing disturbed, all that is called for has been told. */
    expectAllTold(reports, now) {
      for (const { hazard, lat, need, zones = [] } of callsFor(reports, latitudes(), now)) {
        const told = heardAt(hazard, lat).filter(({ as }) => SATISFIED_BY[need].includes(as));
        if (told.length === 0) faults.push(`missed ${need} of ${hazard} at ${lat}`);
        const hasStayed = listenerAt(lat) === lat || told.every(({ moves }) => moves === user.moves);
        const isUntold = (code) => parseInt(code) === lat && !told.some((each) => each.zones.includes(code));
        if (hasStayed && zones.some(isUntold)) faults.push(`missed new zones of ${hazard} at ${lat}`);
      }
      for (const [hazard, last] of watched) {
        const own = reports.filter(({ id }) => hazardOf(id) === hazard);
        if (differ(last, statusOf(own))) faults.push(`missed change of ${hazard}`);
        const isUnheard = (lat) => bandAt(own[0], lat) > Math.max(0, ...knownAt(hazard, lat).map(({ band }) => band));
        for (const lat of latitudes().filter(isUnheard)) faults.push(`missed rise of ${hazard} at ${lat}`);
      }
    },
  };
}
