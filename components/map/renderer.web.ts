import { BrowserMap } from './browser/BrowserMap';
import { CLOSEST_WORLD_WIDTH } from './browser/earthMap';
import type { Renderer } from './contract';
import { EarthInset, SHARPEST_EARTH } from './still/EarthInset';

const browser: Renderer = {
  Map: BrowserMap,
  Inset: EarthInset,
  closest: { map: CLOSEST_WORLD_WIDTH, inset: SHARPEST_EARTH },
};

export const mapRenderer = (): Renderer => browser;
