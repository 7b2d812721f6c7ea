import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { SOURCE_IDS, SOURCES, type SourceId } from '@lib/model/sources';
import { createFeedCache } from '@lib/storage/feedCache';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { EpochMs } from '@lib/util/fields';
import { lazy } from '@lib/util/memoize';
import { MINUTE } from '@lib/util/time';
import type { ReplyTime } from './http';

/** Caches and slow links account for a smaller difference. */
const TOLERANCE_MS = 5 * MINUTE;

const Reading = v.object({ source: v.picklist(SOURCE_IDS), servedMs: EpochMs, deviceMs: EpochMs });
type Reading = v.InferOutput<typeof Reading>;

const ClockState = v.object({
  /** What is added to the device's time. */
  offsetMs: v.number(),
  /** Each host's last, newest first. */
  readings: v.array(Reading),
});
type ClockState = v.InferOutput<typeof ClockState>;

const offsetOf = ({ servedMs, deviceMs }: ReplyTime) => servedMs - deviceMs;
const isSameHost = (a: Reading, b: Reading) => SOURCES[a.source].site === SOURCES[b.source].site;

const nearestToDevice = (times: readonly ReplyTime[]) =>
  times.reduce((nearest, time) => (Math.abs(offsetOf(time)) < Math.abs(offsetOf(nearest)) ? time : nearest));

/**
 * An offset is void once the device's clock may have been put right: it has gone back, or it was slow and has reached
 * the providers' last known time. Added to a right clock, it would end warnings early.
 */
function offsetAt(deviceMs: number, { offsetMs, readings: [newest] }: ClockState): number {
  const elapsedMs = deviceMs - (newest?.deviceMs ?? Infinity);
  return elapsedMs < -MINUTE || (offsetMs > 0 && elapsedMs > offsetMs - MINUTE) ? 0 : offsetMs;
}

/**
 * The hosts heard in this refresh decide. A later time ends warnings, so it takes two where two are known, unless
 * the device has been set back to before the other's last reply.
 */
function measureOffset(newest: Reading, others: readonly Reading[]): number {
  const recent = others.filter(({ deviceMs }) => Math.abs(newest.deviceMs - deviceMs) <= TOLERANCE_MS);
  const measuredMs = offsetOf(nearestToDevice([newest, ...recent]));
  const [other] = others;
  const wasSetBack = other && Math.min(other.deviceMs, other.servedMs) - newest.deviceMs > TOLERANCE_MS;
  return !other || wasSetBack ? measuredMs : Math.min(measuredMs, Math.max(0, offsetOf(other)));
}

function withReading(state: ClockState, reading: Reading): ClockState {
  const last = state.readings.find((other) => isSameHost(other, reading));
  const isOldCopy = last && reading.servedMs < last.servedMs && nearestToDevice([reading, last]) === last;
  if (isOldCopy) return state;

  const others = state.readings.filter((other) => other !== last);
  const measuredMs = measureOffset(reading, others);
  // An offset that is near enough stays, so that the time does not jitter from one reply to the next.
  const nearEnough = [offsetAt(reading.deviceMs, state), 0].find((ms) => Math.abs(measuredMs - ms) <= TOLERANCE_MS);
  return { offsetMs: nearEnough ?? measuredMs, readings: [reading, ...others] };
}

/** The time by which every age and end is measured: the device's, or the providers' where that is minutes apart. */
export function createClock(deviceNow: () => number, store: KeyValueStore) {
  const storage = createFeedCache(store, 'clock', { version: 1, schema: ClockState });
  const state = createStore<ClockState>(() => ({ offsetMs: 0, readings: [] }));
  const offsetMs = () => offsetAt(deviceNow(), state.getState());

  return {
    now: () => deviceNow() + offsetMs(),
    offsetMs,

    restore: lazy(async () => {
      const stored = await storage.read();
      if (stored) state.setState(stored.content);
    }),

    /** Takes the times of replies that a source has been able to read. */
    async measure(source: SourceId, times: readonly ReplyTime[]): Promise<void> {
      if (times.length === 0) return;
      state.setState((current) => withReading(current, { source, ...nearestToDevice(times) }));
      await storage.write({ content: state.getState() });
    },

    /** For sources that are no longer asked, and so could never confirm a change. */
    forget: (sources: readonly SourceId[]) =>
      state.setState(({ readings }) => ({ readings: readings.filter(({ source }) => !sources.includes(source)) })),

    onCorrected: (listener: () => void) =>
      state.subscribe((current, before) => current.offsetMs !== before.offsetMs && listener()),
  };
}

export type Clock = ReturnType<typeof createClock>;
