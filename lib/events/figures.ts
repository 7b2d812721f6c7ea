import { areaLabel, distanceLabel, speedLabel, type Units } from '@lib/format/units';
import { wholeNumber } from '@lib/format/words';
import type { HazardEvent } from './model';

/** The measurements that an event has, in the user's units. */
export function figuresOf(event: HazardEvent, units: Units): { name: string; value: string }[] {
  const { magnitude, depthKm, impactRadiusKm, measures = {} } = event;
  const droughtClass = measures.droughtClass?.replace(/ drought$/, '');
  const figure = (name: string, amount: number | undefined, show: (amount: number, units: Units) => string) =>
    amount === undefined ? [] : [{ name, value: show(amount, units) }];
  return [
    ...figure('Magnitude', magnitude, (amount) => amount.toFixed(1)),
    ...figure('Depth', depthKm, (km) => distanceLabel(Math.max(0, km), units)),
    ...figure('Impact radius', impactRadiusKm, (km) => `~${distanceLabel(Math.max(1, km), units)}`),
    ...figure('Latest wind', measures.windKmh, speedLabel),
    ...figure('Peak wind', measures.peakWindKmh, speedLabel),
    ...figure('Area', measures.areaKm2, areaLabel),
    ...figure('Fire power', measures.firePowerMw, (megawatts) => `${wholeNumber(megawatts)} MW`),
    ...figure(measures.detections === 1 ? 'Detection' : 'Detections', measures.detections, wholeNumber),
    ...(droughtClass ? [{ name: 'Drought class', value: droughtClass }] : []),
    ...figure('Of the state this dry', measures.droughtPercent, (percent) => `${wholeNumber(percent)}%`),
  ];
}
