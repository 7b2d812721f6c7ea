import type { Stretch } from '@lib/model/bulletin';
import { REGIONS, type RegionId } from '@lib/model/tsunamiProducts';
import type { Box } from './areas';
import { phrasesOf } from './placeNames';

interface Island {
  name: string;
  called: RegExp;
  zones: RegExp;
  box: Box;
}

/** The counties and islands that an island product can alert by themselves. */
// prettier-ignore
const ISLANDS: Partial<Record<RegionId, readonly Island[]>> = {
  hawaii: [
    { name: 'Hawaii County', called: /^hawaii$|^big\b/, zones: /HIZ0(2[3-8]|5[1-4])/, box: [18, -157, 20.4, -154] },
    { name: 'Maui County', called: /maui|molokai|lanai|kahoolawe|kalawao/, zones: /HIZ0(1[2-9]|2[0-2]|3[7-9]|4\d|50)/,
      box: [20.4, -157.5, 22, -155] },
    { name: 'Oahu', called: /oahu|honolulu/, zones: /HIZ0(0[5-9]|1[01]|3[2-6])/, box: [21, -158.8, 22, -157.5] },
    { name: 'Kauai County', called: /kauai|niihau/, zones: /HIZ0(0[1-4]|29|3[01])/, box: [21, -161, 23, -158.8] },
  ],
  marianas: [
    { name: 'Guam', called: /guam|^mariana/, zones: /GUZ001/, box: [13, 144, 13.9, 146] },
    { name: 'Rota', called: /rota|mariana/, zones: /GUZ002/, box: [13.9, 144, 14.5, 146] },
    { name: 'Tinian and Saipan', called: /tinian|saipan|mariana/, zones: /GUZ00[34]/, box: [14.5, 144, 21, 147] },
  ],
  'american-samoa': [
    { name: 'Tutuila', called: /tutuila|aunuu/, zones: /ASZ001/, box: [-15, -171.2, -13, -170.2] },
    { name: 'Manua', called: /manua/, zones: /ASZ002/, box: [-15, -170.2, -13, -168] },
    { name: 'Swains Island', called: /swains/, zones: /ASZ003/, box: [-12, -172, -10, -170] },
  ],
  'puerto-rico': [
    { name: 'Puerto Rico', called: /puerto rico/, zones: /PRZ/, box: [17, -68.2, 19, -65.15] },
    { name: 'the Virgin Islands', called: /virgin/, zones: /VIZ/, box: [17, -65.15, 19, -64] },
  ],
};

const FILLER = /\b(the|of|county|counties|island)\b/g;

/** The islands that a stretch is limited to. Undefined for the whole territory, and wherever that is in doubt. */
export function islandsOf(region: RegionId, { name, zones }: Stretch): Island[] | undefined {
  const islands = ISLANDS[region] ?? [];
  // By itself, "Hawaii" is the state.
  const phrases =
    name === REGIONS.hawaii.name ? [] : phrasesOf(name).map((phrase) => phrase.replace(FILLER, '').trim());
  const lists = [
    phrases.map((phrase) => islands.filter(({ called }) => called.test(phrase))),
    zones.map((zone) => islands.filter((island) => island.zones.test(zone))),
  ];
  const isUnderstood = lists.some((list) => list.length > 0 && list.every((found) => found.length > 0));
  const meant = islands.filter((island) => lists.flat(2).includes(island));
  return isUnderstood && meant.length < islands.length ? meant : undefined;
}
