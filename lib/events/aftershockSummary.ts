import type { HazardEvent } from '@lib/model/event';
import { counted } from '@lib/util/text';
import { HOUR, spanLabel } from '@lib/util/time';
import { magnitudeLabel } from './report';

/** As many marks as stay apart on the narrowest phone. */
const CHART_SLOTS = 36;

const magnitudeOf = ({ magnitude = 0 }: HazardEvent) => magnitude;

/** "3h later" */
export const delayLabel = (main: HazardEvent, aftershock: HazardEvent) =>
  `${spanLabel(aftershock.startedMs - main.startedMs) ?? 'Moments'} later`;

/** Marks run from 0 to 1 each way. Where several fall in one slot of time, the largest stands for them. */
function chartOf(main: HazardEvent, largestFirst: readonly HazardEvent[]) {
  const lastMs = largestFirst.reduce((last, { startedMs }) => Math.max(last, startedMs), 0);
  const hours = Math.ceil((lastMs - main.startedMs) / HOUR);
  // Whole hours or days, so that the axis ends where its label says.
  const spanMs = (hours > 24 ? Math.ceil(hours / 24) * 24 : hours) * HOUR;
  const xOf = ({ startedMs }: HazardEvent) => (startedMs - main.startedMs) / spanMs;

  const bySlot = new Map([...largestFirst].reverse().map((quake) => [Math.ceil(xOf(quake) * CHART_SLOTS), quake]));
  const drawn = largestFirst.length > CHART_SLOTS ? [...bySlot.values()] : largestFirst;
  const [least, most] = [Math.ceil(Math.min(...drawn.map(magnitudeOf))) - 1, magnitudeOf(main)];
  return {
    marks: [main, ...drawn].map((quake) => ({
      quake,
      x: xOf(quake),
      y: (magnitudeOf(quake) - least) / (most - least),
    })),
    top: magnitudeLabel(most),
    bottom: magnitudeLabel(least),
    end: `${spanLabel(spanMs)} later`,
    isThinned: drawn.length < largestFirst.length,
  };
}

export type AftershockChart = ReturnType<typeof chartOf>;

/** The words and the chart for a main shock's aftershocks. Nothing if it has none. */
export function summariseAftershocks(main: HazardEvent, aftershocks: readonly HazardEvent[]) {
  const largestFirst = [...aftershocks].sort((a, b) => magnitudeOf(b) - magnitudeOf(a) || a.startedMs - b.startedMs);
  const [largest] = largestFirst;
  if (!largest) return undefined;
  const [count, size] = [counted(aftershocks.length, 'aftershock'), magnitudeLabel(magnitudeOf(largest))];
  const chart = chartOf(main, largestFirst);
  return {
    headline: `${count}, ${aftershocks.length > 1 ? 'the largest ' : ''}${size}`,
    chartLabel:
      `Chart of magnitude over time, from the ${chart.top} main shock to ${chart.end}. ` +
      `The largest aftershock, ${size}, came ${delayLabel(main, largest).toLowerCase()}.`,
    chart,
    largestFirst,
  };
}
