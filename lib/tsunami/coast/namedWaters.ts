import type { LatLon } from '@lib/geo/distance';
import { boxHolds, type Box } from './areas';
import type { Shore } from './shores';

interface NamedWaters {
  /** Matches a stretch's folded wording, or one of its zones. */
  called: RegExp;
  boxes: readonly Box[];
  /** Set where the boxes reach across a border. */
  area?: string;
  /** An alert for the outer coast does not reach in here. */
  inner?: true;
}

/** The parts of the mainland coasts that the center alerts by name. The first that holds a point has it. */
// prettier-ignore
const NAMED_WATERS: readonly NamedWaters[] = [
  { called: /(san francisco|san pablo|suisun) bay|PZZ53[01]/,
    boxes: [[37.7, -122.6, 38.35, -121.6], [37.55, -122.45, 37.7, -121.7], [37.25, -122.33, 37.55, -121.7]] },
  { called: /monterey bay/, boxes: [[36.55, -122.1, 37.05, -121.6]] },
  { called: /columbia river/, boxes: [[46.1, -124.05, 46.33, -123.1]] },

  { called: /puget sound|hood canal|PZZ135|WAZ3(1[2-9]|2[01])/, inner: true,
    boxes: [[46.7, -123.25, 47.9, -121.5], [47.9, -122.33, 48.1, -121.5]] },
  { called: /juan de fuca|puget sound|strait of georgia|san juan island/, area: 'US-WA',
    boxes: [[47.9, -123.25, 49.1, -121.7]] },
  { called: /juan de fuca/, boxes: [[47.9, -124.3, 48.72, -123]] },
  { called: /strait of georgia|georgia strait|johnstone strait/, area: 'CA-BC', inner: true,
    boxes: [[48.72, -124.2, 49.2, -121.5], [49.2, -124.65, 50.6, -122], [49.4, -125.5, 50.6, -124.65]] },
  { called: /west coast of vancouver island/, area: 'CA-BC',
    boxes: [[48.3, -128.6, 50.2, -124.2], [50.2, -128.6, 50.62, -127.4]] },
  { called: /central coast|northeast vancouver island/, area: 'CA-BC',
    boxes: [[50.2, -129.5, 52.8, -124.5], [52.8, -129.2, 54.2, -127]] },
  { called: /north coast|haida gwaii/, area: 'CA-BC', boxes: [[51.7, -134, 56.2, -128]] },

  { called: /prince william sound/, boxes: [[59.7, -148.9, 61.3, -145.3]] },
  { called: /(?<!lower )cook inlet|AKZ(1[01]1|70[1-4]|711)/, inner: true, boxes: [[60.8, -152, 61.9, -148.9]] },
  // The western Kenai Peninsula's zones are alerted with the outer coast.
  { called: /cook inlet|AKZ[17]21/, boxes: [[60.3, -153, 60.8, -150.5]] },
  { called: /(?<!upper )cook inlet|kachemak|kenai peninsula|AKZ(121|722)/, boxes: [[59.3, -154, 60.3, -150.9]] },
  { called: /kenai peninsula/, boxes: [[59.1, -152, 60.5, -148.9]] },
  { called: /pribilof|AKZ[17]95/, inner: true, boxes: [[56, -171, 58, -169]] },
  { called: /bristol bay/, inner: true, boxes: [[57.4, -162.5, 59.5, -156.7]] },
  { called: /norton sound|lawrence island|western (ak|alaska) coast/, inner: true, boxes: [[59.5, -174, 65.7, -160]] },
  { called: /wales.* to wainwright/, inner: true, boxes: [[65.7, -170, 70.7, -159.5]] },
  { called: /wainwright.* to /, inner: true, boxes: [[69, -160.5, 72, -140]] },

  { called: /florida keys/, boxes: [[24.3, -83, 25.05, -80.4], [25.05, -80.5, 25.35, -80.2]] },
  { called: /chesapeake bay|potomac|DCZ|MDZ0[01]\d/, inner: true, boxes: [[38, -77.8, 39.8, -75.7]] },
  { called: /chesapeake bay/, boxes: [[36.8, -77.5, 38, -75.9]] },
  { called: /delaware (bay|river)|PAZ|DEZ001/, inner: true, boxes: [[39.55, -75.7, 40.3, -74.85]] },
  { called: /delaware bay/, boxes: [[38.75, -75.7, 39.55, -74.9]] },
  { called: /long island sound|CTZ/, boxes: [[40.85, -73.85, 41.6, -72.6], [41.2, -72.6, 41.6, -71.9]] },
  { called: /gulf of (saint|st) lawrence/, inner: true,
    boxes: [[46, -75, 51.5, -61], [45.6, -63.9, 46, -61.45], [47.9, -61, 51.5, -57.2]] },
];

export const namesWaters = (phrase: string) => NAMED_WATERS.some(({ called }) => called.test(phrase));

/** The place's own position comes first: at the head of an undrawn inlet, its nearest shore can be on other waters. */
export function watersAt(place: LatLon, shore: Shore): NamedWaters | undefined {
  const holding = (point: LatLon) =>
    NAMED_WATERS.find(
      ({ area = shore.area, boxes }) => area === shore.area && boxes.some((box) => boxHolds(box, point)),
    );
  return holding(place) ?? holding(shore);
}
