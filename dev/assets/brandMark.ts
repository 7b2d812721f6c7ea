// The mark: an event rising like the sun on the Earth's limb, its wake spreading through the sky and over the ground.
import { colors } from '@theme/tokens';

/** The mark fits a circle of this radius around the origin. */
export const MARK_RADIUS = 100;

const TILT = -18;
const HORIZON = 10;
const EARTH_RADIUS = 200;
const NIGHT_SIDE = '#1E0A45';
/** Each ring lags behind the next, as in a wake, and the last one closes the round mark's outline. */
const WAKE = [
  { radius: 48, y: 8, width: 12, opacity: 1 },
  { radius: 74, y: 4, width: 10, opacity: 0.66 },
  { radius: MARK_RADIUS, y: 0, width: 8, opacity: 0.38 },
];

const disc = (y: number, radius: number, fill: string) => `<circle cy="${y}" r="${radius}" fill="${fill}"/>`;
const earth = (fill: string, margin = 0) => disc(HORIZON + EARTH_RADIUS, EARTH_RADIUS + margin, fill);

function scene(paint: { ground: string; sky: string[]; ripple: string; fading: boolean }) {
  const arcs = WAKE.map(
    ({ radius, y, width }, index) =>
      `<circle cy="${y}" r="${radius - width / 2}" stroke="${paint.sky[index]}" stroke-width="${width}"/>`,
  );
  // Foreshortened: thickest in front, and thinning towards the horizon.
  const ripples = WAKE.map(({ radius, width, opacity }) => {
    const [across, deep] = [radius - width / 2, radius * 0.62];
    return `<path fill="${paint.ripple}" opacity="${paint.fading ? opacity * 0.9 : 1}"
      d="M${-across} ${HORIZON}A${across} ${deep} 0 0 0 ${across} ${HORIZON}h-3
        A${across - 3} ${deep - width * 0.7} 0 0 1 ${3 - across} ${HORIZON}Z"/>`;
  });
  return `
    <mask id="sky">${disc(0, 2 * MARK_RADIUS, 'white')}${earth('black', 6)}</mask>
    <clipPath id="earth">${earth('white')}</clipPath>
    <g transform="rotate(${TILT})">
      <g mask="url(#sky)" fill="none">${arcs.join('')}${disc(HORIZON - 2, 24, 'white')}</g>
      ${earth(paint.ground)}
      <g clip-path="url(#earth)">${ripples.join('')}</g>
    </g>`;
}

const round = (content: string) =>
  `<clipPath id="round">${disc(0, MARK_RADIUS, 'white')}</clipPath><g clip-path="url(#round)">${content}</g>`;

/** The Earth runs off the edges, for icons that the system cuts to shape. */
export const fullBleedMark = `
  <radialGradient id="ground" gradientUnits="userSpaceOnUse" cx="0" cy="${HORIZON + EARTH_RADIUS}" r="${EARTH_RADIUS}">
    <stop offset="0.35" stop-color="${NIGHT_SIDE}"/>
    <stop offset="0.88" stop-color="${colors.accent}"/>
    <stop offset="1" stop-color="${colors.accentText}"/>
  </radialGradient>
  ${scene({ ground: 'url(#ground)', sky: ['#E9D5FF', colors.accentText, colors.accent], ripple: 'white', fading: true })}`;

export const roundMark = round(fullBleedMark);

/** White on transparent, for the places where the system keeps only the outline. */
export const flatMark = `
  <mask id="mark">${scene({ ground: 'white', sky: WAKE.map(() => 'white'), ripple: 'black', fading: false })}</mask>
  <g mask="url(#mark)">${disc(0, MARK_RADIUS, 'white')}</g>`;
