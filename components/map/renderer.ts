import { mapProvider } from '@platform/maps';
import type { Renderer } from './contract';
import { NativeInset, NativeMap } from './native/NativeMap';
import { EarthInset, SHARPEST_EARTH } from './still/EarthInset';
import { StillMap } from './still/StillMap';

const native: Renderer = { Map: NativeMap, Inset: NativeInset, closest: { map: 2_500_000, inset: 60_000 } };
const still: Renderer = { Map: StillMap, Inset: EarthInset, closest: { map: 0, inset: SHARPEST_EARTH } };

export const mapRenderer = (): Renderer => (mapProvider() ? native : still);
