// The mark: a globe, with the wake of one event spreading over its surface and on past its limb.
import { colors } from '@theme/tokens';

/** The mark fits a circle of this radius around the origin. */
export const MARK_RADIUS = 100;

const GLOBE = { x: -9, y: 11, radius: 80 };
const EVENT = { x: 27, y: -31, radius: 11 };
const WAKE = [
  { radius: 26, width: 9, opacity: 1 },
  { radius: 45, width: 7.5, opacity: 0.72 },
  { radius: 66, width: 6, opacity: 0.46 },
  { radius: 89, width: 4.5, opacity: 0.28 },
  { radius: 113, width: 3.5, opacity: 0.16 },
];
/** How many of the rings carry on past the limb. */
const RINGS_IN_SKY = 2;

const disc = ({ x, y, radius }: typeof GLOBE, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const rings = (wake: typeof WAKE, color: string, fading: boolean) =>
  wake
    .map(
      ({ radius, width, opacity }) =>
        `<circle cx="${EVENT.x}" cy="${EVENT.y}" r="${radius}" fill="none" stroke="${color}"
          stroke-width="${width}" stroke-opacity="${fading ? opacity : 1}"/>`,
    )
    .join('');

const everywhere = (attributes: string) => `<rect x="-200" y="-200" width="400" height="400" ${attributes}/>`;

export const colourMark = `
  <radialGradient id="ground" gradientUnits="userSpaceOnUse" cx="${EVENT.x}" cy="${EVENT.y}" r="140">
    <stop offset="0" stop-color="${colors.accentText}"/>
    <stop offset="0.36" stop-color="${colors.accent}"/>
    <stop offset="1" stop-color="#2E1065"/>
  </radialGradient>
  <clipPath id="globe">${disc(GLOBE, 'white')}</clipPath>
  ${rings(WAKE.slice(0, RINGS_IN_SKY), colors.accentText, false)}
  ${disc(GLOBE, 'url(#ground)')}
  <g clip-path="url(#globe)">${rings(WAKE, colors.white, true)}</g>
  ${disc(EVENT, colors.white)}`;

/** White on transparent, for the places where the system keeps only the outline. */
export const flatMark = `
  <clipPath id="globe">${disc(GLOBE, 'white')}</clipPath>
  <mask id="mark">
    ${rings(WAKE.slice(0, RINGS_IN_SKY), 'white', false)}
    ${disc(GLOBE, 'white')}
    <g clip-path="url(#globe)">${rings(WAKE, 'black', false)}</g>
    ${disc(EVENT, 'black')}
  </mask>
  ${everywhere('fill="white" mask="url(#mark)"')}`;
