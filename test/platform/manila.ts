// Sample feeds, but the scheduler that ships.
jest.mock('@platform/wiring', () => ({
  wiring: {
    ...jest.requireActual('../standins/wiring').wiring,
    scheduler: jest.requireActual('@platform/alerts/scheduler').deviceScheduler,
  },
}));

/** A severe quake 100 km south of Manila, 12 minutes ago. */
export const shakeManila = ({ world, now }) =>
  world.data.usgs.quakes.push({ id: 'us1', mag: 6.4, lat: 13.705, lon: 120.982, timeMs: now() - 720_000 });
